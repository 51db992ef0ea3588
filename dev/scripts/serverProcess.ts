import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';

import { WEB_BUILD_DIRECTORY } from './paths';

const HEALTH_POLL_INTERVAL_MS = 50;

export interface ServerOptions {
  binaryPath: string;
  databaseUrl: string;
  mediaDirectory: string;
  /** `host:port`. */
  bindAddress: string;
  /** Further variables of the server's configuration. */
  env?: Record<string, string>;
}

const isHealthy = (apiUrl: string) =>
  fetch(`${apiUrl}/health`).then(
    (response) => response.ok,
    () => false,
  );

/** Starts the real server, and resolves once it has migrated the database and answers. */
export async function startServer(options: ServerOptions) {
  const apiUrl = `http://${options.bindAddress.replace('0.0.0.0', '127.0.0.1')}`;
  if (await isHealthy(apiUrl)) throw new Error(`Another server already answers at ${apiUrl}`);

  await mkdir(options.mediaDirectory, { recursive: true });
  const serverProcess = spawn(options.binaryPath, ['serve'], {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      RUST_LOG: 'warn',
      ...process.env,
      DATABASE_URL: options.databaseUrl,
      MEDIA_URL: pathToFileURL(options.mediaDirectory).href,
      BIND_ADDRESS: options.bindAddress,
      WEB_DIRECTORY: WEB_BUILD_DIRECTORY,
      JWT_SECRET: 'gustline-development-secret-never-deployed',
      MAIL_FROM: 'Gustline <no-reply@gustline.test>',
      AUTH_RATE_LIMIT_PER_MINUTE: '1000',
      ...options.env,
    },
  });
  await once(serverProcess, 'spawn');
  const exit = once(serverProcess, 'exit');

  while (!(await isHealthy(apiUrl))) {
    const exitStatus = serverProcess.exitCode ?? serverProcess.signalCode;
    if (exitStatus !== null) throw new Error(`gustline-server exited with ${exitStatus}`);
    await sleep(HEALTH_POLL_INTERVAL_MS);
  }

  return {
    apiUrl,
    exit,
    async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
      serverProcess.kill(signal);
      await exit;
    },
  };
}
