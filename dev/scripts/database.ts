import { Client, escapeIdentifier } from 'pg';

export const DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres@127.0.0.1:5432/gustline_dev';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

export async function queryDatabase(databaseUrl: string, sql: string, parameters: unknown[] = []) {
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

function splitDatabaseUrl(databaseUrl: string) {
  return {
    databaseName: decodeURIComponent(new URL(databaseUrl).pathname.slice(1)),
    maintenanceUrl: replaceDatabaseName(databaseUrl, 'postgres'),
  };
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const { databaseName, maintenanceUrl } = splitDatabaseUrl(databaseUrl);
  const rows = await queryDatabase(maintenanceUrl, 'SELECT FROM pg_database WHERE datname = $1', [
    databaseName,
  ]);
  if (rows.length > 0) return;
  await queryDatabase(maintenanceUrl, `CREATE DATABASE ${escapeIdentifier(databaseName)}`);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const { databaseName, maintenanceUrl } = splitDatabaseUrl(databaseUrl);
  await queryDatabase(
    maintenanceUrl,
    `DROP DATABASE ${escapeIdentifier(databaseName)} WITH (FORCE)`,
  );
}
