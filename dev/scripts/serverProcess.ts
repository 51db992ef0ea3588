import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { pathToFileURL } from 'node:url';

import { WEB_BUILD_DIRECTORY } from './paths';

const LISTENING_LOG_FILTER = 'gustline_server::server=info';
const LISTENING_LOG_PATTERN = /listening on (http:\S+)/;

export interface ServerOptions {
  binaryPath: string;
  databaseUrl: string;
  mediaDirectory: string;
  /** `host:port`. With port 0 the system chooses a free one. */
  bindAddress: string;
  /** Further variables of the server's configuration. */
  env?: Record<string, string>;
}

/** Resolves to the URL that the server logs once it listens, and passes every other line on. */
function readListeningUrl(log: Readable): Promise<string> {
  return new Promise((resolve, reject) => {
    createInterface(log)
      .on('line', (line) => {
        const url = LISTENING_LOG_PATTERN.exec(line)?.[1];
        if (url) resolve(url);
        else process.stderr.write(`${line}\n`);
      })
      .on('close', () => reject(new Error('gustline-server exited before it listened')));
  });
}

/** Starts the real server, and resolves once it has migrated the database and listens. */
export async function startServer(options: ServerOptions) {
  await mkdir(options.mediaDirectory, { recursive: true });
  const serverProcess = spawn(options.binaryPath, ['serve'], {
    stdio: ['ignore', 'inherit', 'pipe'],
    env: {
      ...process.env,
      RUST_LOG: `${process.env.RUST_LOG || 'warn'},${LISTENING_LOG_FILTER}`,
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
  const listeningUrl = await readListeningUrl(serverProcess.stderr);

  return {
    apiUrl: listeningUrl.replace('0.0.0.0', '127.0.0.1'),
    exit,
    async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
      serverProcess.kill(signal);
      await exit;
    },
  };
}
