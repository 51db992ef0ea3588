import type { SqlValue } from '@/device/deviceServices';

import type { SqlExecutor } from './database';

/** Builds the statements that copy a flat object to and from a table with an `id` column. */
export class TableMapping<Entity extends { id: string }> {
  /** For SELECT: every column, named as its field. */
  readonly selectList: string;

  constructor(
    private readonly tableName: string,
    private readonly columnNames: Record<keyof Entity, string>,
  ) {
    this.selectList = Object.entries(columnNames)
      .map(([field, column]) => `${tableName}.${column} AS ${field}`)
      .join(', ');
  }

  insertRow(executor: SqlExecutor, entity: Entity): Promise<void> {
    const { columns, values } = this.toColumnValues(entity);
    const placeholders = columns.map(() => '?').join(', ');
    return executor.run(
      `INSERT INTO ${this.tableName} (${columns.join(', ')}) VALUES (${placeholders})`,
      values,
    );
  }

  async updateRow(executor: SqlExecutor, id: string, changes: Partial<Entity>): Promise<void> {
    const { columns, values } = this.toColumnValues(changes);
    if (columns.length === 0) return;
    const assignments = columns.map((column) => `${column} = ?`).join(', ');
    await executor.run(`UPDATE ${this.tableName} SET ${assignments} WHERE id = ?`, [...values, id]);
  }

  private toColumnValues(entity: Partial<Entity>): { columns: string[]; values: SqlValue[] } {
    const allFields = Object.keys(this.columnNames) as (keyof Entity)[];
    const fields = allFields.filter((field) => entity[field] !== undefined);
    return {
      columns: fields.map((field) => this.columnNames[field]),
      values: fields.map((field) => {
        const value = entity[field];
        return typeof value === 'boolean' ? Number(value) : (value as SqlValue);
      }),
    };
  }
}
