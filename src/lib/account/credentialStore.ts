import { Mutex } from 'async-mutex';

import type { KeyValueStorage } from '@/device/deviceServices';

interface Credential {
  userId: string;
  token: string;
  issuedAtMs: number;
}

export interface StoredCredentials {
  current: Credential | null;
  /** Tokens of sign-outs that the server has not confirmed yet. */
  tokensToRevoke: string[];
}

const STORAGE_KEY = 'credentials';
const NO_CREDENTIALS: StoredCredentials = { current: null, tokensToRevoke: [] };

/** Tokens in secure storage, read once and then kept in memory. */
export class CredentialStore {
  private readonly mutex = new Mutex();
  private cached: StoredCredentials | null = null;

  constructor(private readonly secureStorage: KeyValueStorage) {}

  /** Can reject while an iPhone is locked; the next call reads again. */
  async read(): Promise<StoredCredentials> {
    if (!this.cached) {
      const json = await this.secureStorage.getItem(STORAGE_KEY);
      this.cached ??= json === null ? NO_CREDENTIALS : (JSON.parse(json) as StoredCredentials);
    }
    return this.cached;
  }

  update(transform: (stored: StoredCredentials) => StoredCredentials): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const updated = transform(await this.read());
      await this.secureStorage.setItem(STORAGE_KEY, JSON.stringify(updated));
      this.cached = updated;
    });
  }
}
