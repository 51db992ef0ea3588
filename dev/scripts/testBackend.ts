import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  createDatabaseIfMissing,
  DATABASE_URL,
  dropDatabase,
  queryDatabase,
  replaceDatabaseName,
} from './database';
import { type DeliveredMail, startMailSink } from './mailSink';
import { startServer } from './serverProcess';

export type TestBackend = Awaited<ReturnType<typeof startTestBackend>>;

/** The real server on a free port, with its own empty database, media directory and mail sink. */
export async function startTestBackend(binaryPath: string, env: Record<string, string> = {}) {
  const name = `gustline_test_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = replaceDatabaseName(DATABASE_URL, name);
  const mediaDirectory = path.join(tmpdir(), name);
  const deliveredMails: DeliveredMail[] = [];

  await createDatabaseIfMissing(databaseUrl);
  const mailSink = await startMailSink((mail) => deliveredMails.push(mail));

  async function releaseResources(): Promise<void> {
    await mailSink.stop();
    await dropDatabase(databaseUrl);
    await rm(mediaDirectory, { recursive: true, force: true });
  }

  try {
    const server = await startServer({
      binaryPath,
      databaseUrl,
      mediaDirectory,
      bindAddress: '127.0.0.1:0',
      env: { SMTP_URL: mailSink.smtpUrl, ...env },
    });
    return {
      apiUrl: server.apiUrl,
      mediaDirectory,
      deliveredMails,
      queryDatabase: (sql: string, parameters?: unknown[]) =>
        queryDatabase(databaseUrl, sql, parameters),
      async stop(): Promise<void> {
        await server.stop('SIGKILL');
        await releaseResources();
      },
    };
  } catch (error) {
    await releaseResources();
    throw error;
  }
}
