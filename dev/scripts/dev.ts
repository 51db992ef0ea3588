import { mkdir, writeFile } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';
import path from 'node:path';

import concurrently from 'concurrently';

import { TEST_PASSWORD } from '../seed/apiUser';
import { seedAndSimulate, TEST_LOGINS } from '../seed/seed';
import { buildFollowPage, buildServer, EXPO_ENV } from './builds';
import { DATABASE_URL } from './database';
import { type DeliveredMail, startMailSink } from './mailSink';
import { DATA_DIRECTORY, ROOT_DIRECTORY } from './paths';
import { ensureDevDatabase } from './prerequisites';
import { startServer } from './serverProcess';

// The default address lets a phone on the same network reach the server.
const BIND_ADDRESS = process.env.BIND_ADDRESS || '0.0.0.0:4000';
const METRO_PORT = process.env.METRO_PORT || '8081';
const PREVIEW_PORT = process.env.PREVIEW_PORT || '8082';
const MAIL_DIRECTORY = path.join(DATA_DIRECTORY, 'mail');
const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

function findPublicUrl(): URL {
  const url = new URL(`http://${BIND_ADDRESS}`);
  if (url.hostname !== '0.0.0.0') return url;
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal);
  url.hostname = lanAddress?.address ?? '127.0.0.1';
  return url;
}

async function saveMail({ recipients, source }: DeliveredMail): Promise<void> {
  const filePath = path.join(MAIL_DIRECTORY, `${Date.now()}.eml`);
  await mkdir(MAIL_DIRECTORY, { recursive: true });
  await writeFile(filePath, source);
  console.log(`Mail to ${recipients.join(', ')}: ${filePath}`);
}

function startBundlers(apiUrl: string, isOnLan: boolean) {
  return concurrently(
    [
      {
        name: 'phone',
        command: `expo start --dev-client --port ${METRO_PORT} ${isOnLan ? '--lan' : '--localhost'}`,
        env: EXPO_ENV,
      },
      {
        name: 'preview',
        command: `expo start dev --web --port ${PREVIEW_PORT} --localhost`,
        env: { ...EXPO_ENV, BROWSER: 'none', EXPO_PUBLIC_API_URL: apiUrl },
      },
    ],
    { cwd: ROOT_DIRECTORY, killOthersOn: ['failure', 'success'] },
  );
}

async function runDevelopmentStack(): Promise<void> {
  await ensureDevDatabase();
  const binaryPath = buildServer();
  buildFollowPage();
  const publicUrl = findPublicUrl();

  const mailSink = await startMailSink(saveMail);
  const server = await startServer({
    binaryPath,
    databaseUrl: DATABASE_URL,
    mediaDirectory: path.join(DATA_DIRECTORY, 'media'),
    bindAddress: BIND_ADDRESS,
    env: {
      PUBLIC_URL: publicUrl.origin,
      SMTP_URL: mailSink.smtpUrl,
      CORS_ORIGINS: `${PREVIEW_URL},http://127.0.0.1:${PREVIEW_PORT}`,
    },
  });

  try {
    const simulation = await seedAndSimulate(server.apiUrl);
    const bundlers = startBundlers(server.apiUrl, publicUrl.hostname !== '127.0.0.1');
    console.log(`
  Browser preview   ${PREVIEW_URL} (the first load takes a minute or two)
  Test login        ${TEST_LOGINS[0].email} / ${TEST_PASSWORD}
  Follow page       ${simulation.followUrl}
  Server            ${publicUrl.origin}
  Metro for phones  http://${publicUrl.hostname}:${METRO_PORT}
  Mail              ${MAIL_DIRECTORY}

  Ctrl-C stops everything.
`);
    void server.exit.then(() => bundlers.commands.forEach((command) => command.kill()));
    await bundlers.result.catch(() => (process.exitCode = 1));
    simulation.stop();
  } finally {
    await server.stop();
  }
}

runDevelopmentStack()
  .catch((error) => {
    console.error(error.message);
    process.exitCode = 1;
  })
  .finally(() => process.exit());
