import initSqlJs from 'sql.js';

import type { SqlConnection, SqlValue } from '@/device/deviceServices';

let sqlModule: ReturnType<typeof initSqlJs> | undefined;

/** Real SQLite, in memory, for Node. */
export async function createSqlConnection(): Promise<SqlConnection> {
  sqlModule ??= initSqlJs();
  const database = new (await sqlModule).Database();
  return {
    async execAsync(sql) {
      database.exec(sql);
    },
    async runAsync(sql, parameters) {
      database.run(sql, parameters);
    },
    async getAllAsync<Row>(sql: string, parameters: SqlValue[]) {
      const rows: Row[] = [];
      database.each(
        sql,
        parameters,
        (row) => rows.push(row as Row),
        () => undefined,
      );
      return rows;
    },
  };
}
