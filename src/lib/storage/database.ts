import { Mutex } from 'async-mutex';

import type { SqlConnection, SqlValue } from '@/device/deviceServices';

import { MIGRATIONS } from './migrations';

/** What repository functions take: the database, or one of its transactions. */
export interface SqlExecutor {
  run(sql: string, parameters?: SqlValue[]): Promise<void>;
  getAll<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

/** SQLITE_FULL is the user's to resolve, and no fault of the app. */
export const isStorageFullError = (error: unknown) => String(error).includes('disk is full');

function createExecutor(connection: SqlConnection): SqlExecutor {
  return {
    run: async (sql, parameters = []) => {
      await connection.runAsync(sql, parameters);
    },
    getAll: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
  };
}

async function runInTransaction<Result>(
  connection: SqlConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has already rolled back, and ROLLBACK would hide the cause.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function migrateSchema(connection: SqlConnection): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < (row?.user_version ?? 0)) continue;
    await runInTransaction(connection, () =>
      connection.execAsync(`${migration}; PRAGMA user_version = ${index + 1}`),
    );
  }
}

/**
 * The phone's SQLite database, opened and migrated on first use. Access is serialized, because a
 * concurrent statement on the same connection would join an open transaction.
 */
export class Database implements SqlExecutor {
  private readonly mutex = new Mutex();
  private connection: SqlConnection | null = null;

  constructor(private readonly openConnection: () => Promise<SqlConnection>) {}

  run(sql: string, parameters?: SqlValue[]): Promise<void> {
    return this.runExclusive((connection) => createExecutor(connection).run(sql, parameters));
  }

  getAll<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]> {
    return this.runExclusive((connection) => createExecutor(connection).getAll(sql, parameters));
  }

  /** `operation` must use the executor that it is given; calling the database would deadlock. */
  runTransaction<Result>(
    operation: (transaction: SqlExecutor) => Promise<Result>,
  ): Promise<Result> {
    return this.runExclusive((connection) =>
      runInTransaction(connection, () => operation(createExecutor(connection))),
    );
  }

  private runExclusive<Result>(
    operation: (connection: SqlConnection) => Promise<Result>,
  ): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      this.connection ??= await this.connect();
      return operation(this.connection);
    });
  }

  private async connect(): Promise<SqlConnection> {
    const connection = await this.openConnection();
    await connection.execAsync(
      'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA busy_timeout = 5000',
    );
    await migrateSchema(connection);
    return connection;
  }
}
