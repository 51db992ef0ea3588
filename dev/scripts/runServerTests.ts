// Runs `cargo test`, whose tests each create a database of their own through DATABASE_URL.

import { spawnSync } from 'node:child_process';

import { createDatabaseIfMissing, DATABASE_URL } from './database';

async function runServerTests(): Promise<void> {
  await createDatabaseIfMissing(DATABASE_URL);
  const { status } = spawnSync(
    'cargo',
    ['test', '--manifest-path', 'server/Cargo.toml', ...process.argv.slice(2)],
    { stdio: 'inherit', env: { ...process.env, DATABASE_URL } },
  );
  process.exitCode = status ?? 1;
}

void runServerTests();
