// Runs `cargo test`, whose tests each create a database of their own through DATABASE_URL.

import { spawnSync } from 'node:child_process';

import { DATABASE_URL } from './database';
import { ensureCargoIsInstalled, ensureDevDatabase } from './prerequisites';
import { runCommand } from './runCommand';

runCommand(async () => {
  ensureCargoIsInstalled();
  await ensureDevDatabase();
  const { status } = spawnSync(
    'cargo',
    ['test', '--manifest-path', 'server/Cargo.toml', ...process.argv.slice(2)],
    { stdio: 'inherit', env: { ...process.env, DATABASE_URL } },
  );
  process.exitCode = status ?? 1;
});
