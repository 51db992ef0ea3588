import type { SqlExecutor } from '../storage/database';

// A tombstone is the ID of a deleted session or photo. It keeps a reply that predates the
// deletion from restoring the row.

export function insertTombstone(executor: SqlExecutor, ownerId: string, id: string): Promise<void> {
  return executor.run('INSERT OR IGNORE INTO tombstones (id, owner_id) VALUES (?, ?)', [
    id,
    ownerId,
  ]);
}

export async function listTombstones(executor: SqlExecutor, ownerId: string): Promise<Set<string>> {
  const rows = await executor.getAll<{ id: string }>(
    'SELECT id FROM tombstones WHERE owner_id = ?',
    [ownerId],
  );
  return new Set(rows.map(({ id }) => id));
}

export function deleteTombstones(executor: SqlExecutor, ownerId: string): Promise<void> {
  return executor.run('DELETE FROM tombstones WHERE owner_id = ?', [ownerId]);
}
