import { spawnSync } from 'node:child_process';

import { createDatabaseIfMissing, DATABASE_URL } from './database';

export function ensureCargoIsInstalled(): void {
  if (spawnSync('cargo', ['--version']).status !== 0) {
    throw new Error('cargo was not found: install Rust from https://rustup.rs.');
  }
}

/** Creates the database at `DATABASE_URL` if it is missing. A failure says what to do. */
export async function ensureDevDatabase(): Promise<void> {
  await createDatabaseIfMissing(DATABASE_URL).catch((error) => {
    const { host } = new URL(DATABASE_URL);
    throw new Error(
      `PostgreSQL at ${host} is not usable (${error.message || error.code}): start it, or set DATABASE_URL.`,
    );
  });
}
