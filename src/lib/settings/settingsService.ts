import type { UpdateMeRequest, User } from '@/api/generated';
import type { KeyValueStorage } from '@/device/deviceServices';

import type { Account } from '../account/account';
import type { RequestQueue, RequestType } from '../requests/requestQueue';
import { StoredValue } from '../storage/storedValue';

export type Settings = Omit<User, 'id' | 'email' | 'createdAt'>;

const SETTINGS_RESOURCE = 'settings';

/** Settings that mean nothing without an account. */
const ACCOUNT_DEFAULTS = {
  displayName: '',
  publicFollow: false,
  followUrl: null,
  liveVisibility: 'everyone',
} satisfies Partial<Settings>;

const DEFAULT_SETTINGS: Settings = {
  ...ACCOUNT_DEFAULTS,
  units: 'metric',
  speedInKnots: false,
  batteryWarnPct: 20,
  theme: 'system',
  keepScreenOn: false,
};

/** Settings apply on the phone at once, and follow the account through the request queue. */
export class SettingsService {
  readonly state: StoredValue<Settings>;
  private readonly updateRequest: RequestType<UpdateMeRequest>;
  /** Counts changes and their deliveries, so that a reply that predates one is not applied. */
  private revision = 0;

  constructor(
    storage: KeyValueStorage,
    private readonly account: Account,
    requestQueue: RequestQueue,
  ) {
    this.state = new StoredValue(storage, 'settings', DEFAULT_SETTINGS);
    this.updateRequest = requestQueue.defineRequest<UpdateMeRequest>({
      kind: 'update_settings',
      isUrgent: true,
      send: async (data, ownerId) => {
        const reply = await account.sendRequest<User>(ownerId, {
          method: 'PATCH',
          url: '/me',
          data,
        });
        this.revision += 1;
        if (account.getUserId() === ownerId) await this.applyUser(reply.data);
      },
    });
  }

  async update(changes: UpdateMeRequest): Promise<void> {
    const ownerId = this.account.getUserId();
    this.revision += 1;
    await Promise.all([
      ownerId && this.enqueueOrRestore(ownerId, changes, this.state.get()),
      this.state.update(changes.publicFollow === false ? { ...changes, followUrl: null } : changes),
    ]);
  }

  /** Whether the server has yet to learn that fewer people may see the user's position. */
  async hasPendingRestriction(): Promise<boolean> {
    const ownerId = this.account.getUserId();
    const pendingChanges = ownerId ? await this.updateRequest.listPayloads(ownerId) : [];
    return pendingChanges.some(
      (changes) => changes.liveVisibility === 'friends' || changes.publicFollow === false,
    );
  }

  /** Picks up changes made on another phone. */
  async refresh(): Promise<void> {
    const ownerId = this.account.getUserId();
    if (ownerId === null) return;
    const { revision } = this;
    const { data } = await this.account.sendRequest<User>(ownerId, { url: '/me' });
    if (revision === this.revision && this.account.getUserId() === ownerId) {
      await this.applyUser(data);
    }
  }

  /** Takes the server's settings, with the changes that it has not received on top. */
  async applyUser({ id, email: _email, createdAt: _createdAt, ...stored }: User): Promise<void> {
    const { revision } = this;
    const pendingChanges = await this.updateRequest.listPayloads(id);
    if (revision !== this.revision) return;
    const settings: Settings = Object.assign(stored, ...pendingChanges);
    await this.state.update({
      ...settings,
      followUrl: settings.publicFollow ? settings.followUrl : null,
    });
  }

  clearAccountSettings(): Promise<void> {
    return this.state.update(ACCOUNT_DEFAULTS);
  }

  /** A change that the server will never get must not stay on screen, least of all friends-only. */
  private async enqueueOrRestore(
    ownerId: string,
    changes: UpdateMeRequest,
    previous: Settings,
  ): Promise<void> {
    try {
      await this.updateRequest.enqueue(ownerId, SETTINGS_RESOURCE, changes);
    } catch (error) {
      await this.state.update(previous);
      throw error;
    }
  }
}
