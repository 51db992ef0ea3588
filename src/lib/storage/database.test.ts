import { createSqlConnection } from '../../../dev/device/sqlConnection';
import { Database } from './database';
import { MIGRATIONS } from './migrations';

async function createNotesDatabase() {
  const database = new Database(createSqlConnection);
  await database.run('CREATE TABLE notes (text TEXT)');
  return database;
}

async function failAfterInsert(transaction) {
  await transaction.run("INSERT INTO notes VALUES ('rolled back')");
  throw new Error('operation failed');
}

test('applies each migration once across launches', async () => {
  const connection = await createSqlConnection();
  await new Database(async () => connection).getAll('SELECT 1');

  const rows = await new Database(async () => connection).getAll('PRAGMA user_version');

  expect(rows).toEqual([{ user_version: MIGRATIONS.length }]);
});

test('rolls a failed transaction back', async () => {
  const database = await createNotesDatabase();

  await expect(database.runTransaction(failAfterInsert)).rejects.toThrow('operation failed');

  expect(await database.getAll('SELECT * FROM notes')).toEqual([]);
});

test('keeps a concurrent write out of a failing transaction', async () => {
  const database = await createNotesDatabase();

  await Promise.allSettled([
    database.runTransaction(failAfterInsert),
    database.run("INSERT INTO notes VALUES ('kept')"),
  ]);

  expect(await database.getAll('SELECT * FROM notes')).toEqual([{ text: 'kept' }]);
});

test('opens again after a failed open', async () => {
  const openConnection = jest.fn(createSqlConnection).mockRejectedValueOnce(new Error('locked'));
  const database = new Database(openConnection);
  await expect(database.getAll('SELECT 1')).rejects.toThrow('locked');

  expect(await database.getAll('SELECT 1 AS value')).toEqual([{ value: 1 }]);
});
