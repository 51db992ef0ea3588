import type { AxiosRequestConfig, AxiosResponse } from 'axios';

import type { ApiClient } from '@/api/apiClient';
import { ApiError } from '@/api/apiError';
import type { AuthResponse } from '@/api/generated';
import type { DeviceServices } from '@/device/deviceServices';

import { StoredValue } from '../storage/storedValue';
import { CredentialStore, type StoredCredentials } from './credentialStore';

export interface AccountState {
  user: { id: string; email: string } | null;
  /** True once "Continue as guest" was chosen, until the next sign-in. */
  isGuest: boolean;
  /** The server no longer accepts the token. The user keeps their data and must sign in again. */
  isTokenRejected: boolean;
}

const SIGNED_OUT: AccountState = { user: null, isGuest: false, isTokenRejected: false };
const TOKEN_RENEWAL_AGE_MS = 30 * 24 * 3600 * 1000;

/** Who is signed in, and the only code that handles their token. */
export class Account {
  readonly state: StoredValue<AccountState>;
  private readonly credentials: CredentialStore;

  constructor(
    private readonly device: DeviceServices,
    private readonly apiClient: ApiClient,
  ) {
    this.state = new StoredValue(device.preferenceStorage, 'account', SIGNED_OUT);
    this.credentials = new CredentialStore(device.secureStorage);
  }

  getUserId(): string | null {
    return this.state.get().user?.id ?? null;
  }

  /** Sends `request` with the token of `userId`, and never with another account's. */
  async sendRequest<Reply>(
    userId: string | null,
    request: AxiosRequestConfig,
  ): Promise<AxiosResponse<Reply>> {
    const token = await this.getToken(userId);
    try {
      return await this.apiClient.sendRequest<Reply>(request, token);
    } catch (error) {
      const isUnauthorized = error instanceof ApiError && error.status === 401;
      if (isUnauthorized && (await this.credentials.read()).current?.token === token) {
        await this.state.update({ isTokenRejected: true });
      }
      throw error;
    }
  }

  sendRequestAsCurrentUser<Reply>(request: AxiosRequestConfig): Promise<AxiosResponse<Reply>> {
    return this.sendRequest(this.getUserId(), request);
  }

  continueAsGuest(): Promise<void> {
    return this.state.update({ isGuest: true });
  }

  async startSignedInState({ token, user }: AuthResponse): Promise<void> {
    await this.storeToken(user.id, token);
    await this.state.update({ ...SIGNED_OUT, user: { id: user.id, email: user.email } });
  }

  /** Works offline: `synchronizeTokens` revokes the token when the server is reachable. */
  async signOut(): Promise<void> {
    await this.credentials.update(retireCurrentToken);
    await this.state.update(SIGNED_OUT);
  }

  /** Revokes the tokens of earlier sign-outs and renews an old token. */
  async synchronizeTokens(): Promise<void> {
    // The iOS keychain can outlive the app, so a reinstalled app may find a token.
    if (this.getUserId() === null && (await this.credentials.read()).current) {
      await this.credentials.update((stored) =>
        this.getUserId() === null ? retireCurrentToken(stored) : stored,
      );
    }

    const { current, tokensToRevoke } = await this.credentials.read();
    for (const token of tokensToRevoke) await this.revokeToken(token);

    if (current && this.device.clock.getTimeMs() - current.issuedAtMs > TOKEN_RENEWAL_AGE_MS) {
      const request = { method: 'POST', url: '/auth/refresh' };
      const { data } = await this.sendRequest<AuthResponse>(current.userId, request);
      if (this.getUserId() === current.userId) await this.storeToken(current.userId, data.token);
    }
  }

  private async getToken(userId: string | null): Promise<string> {
    const stored = await this.credentials.read().catch(() => null);
    if (!stored || userId === null || userId !== this.getUserId()) {
      throw new ApiError({ status: null, code: 'token_unavailable' });
    }
    // A backup restored to a new phone brings the account state but no token.
    if (stored.current?.userId !== userId && !this.state.get().isTokenRejected) {
      await this.state.update({ isTokenRejected: true });
    }
    if (!stored.current || this.state.get().isTokenRejected) {
      throw new ApiError({ status: 401, code: 'token_unavailable' });
    }
    return stored.current.token;
  }

  private storeToken(userId: string, token: string): Promise<void> {
    const current = { userId, token, issuedAtMs: this.device.clock.getTimeMs() };
    return this.credentials.update((stored) => ({ ...stored, current }));
  }

  private async revokeToken(token: string): Promise<void> {
    try {
      await this.apiClient.sendRequest({ method: 'POST', url: '/auth/logout' }, token);
    } catch (error) {
      if (!(error instanceof ApiError && error.status === 401)) throw error;
    }
    await this.credentials.update((stored) => ({
      ...stored,
      tokensToRevoke: stored.tokensToRevoke.filter((other) => other !== token),
    }));
  }
}

function retireCurrentToken({ current, tokensToRevoke }: StoredCredentials): StoredCredentials {
  return {
    current: null,
    tokensToRevoke: current ? [...tokensToRevoke, current.token] : tokensToRevoke,
  };
}
