import { createTestDevice } from '../../__tests__/testDevice';
import { migrateDatabase } from '../migrations';

const CREATE_LOG = 'CREATE TABLE log (entry TEXT)';
const INSERT_SECOND = "INSERT INTO log VALUES ('second');";
const INSERT_THIRD = "INSERT INTO log VALUES ('third')";

async function readState(connection) {
  const [{ user_version }] = await connection.runQuery('PRAGMA user_version');
  const rows = await connection.runQuery('SELECT entry FROM log ORDER BY rowid');
  return { user_version, entries: rows.map(({ entry }) => entry) };
}

test('runs the migrations in order', async () => {
  const { connection } = await createTestDevice();
  await migrateDatabase(connection, [CREATE_LOG, INSERT_SECOND, INSERT_THIRD]);
  expect(await readState(connection)).toEqual({ user_version: 3, entries: ['second', 'third'] });
});

test('runs only the migrations that a later release adds', async () => {
  const { connection } = await createTestDevice();
  await migrateDatabase(connection, [CREATE_LOG, INSERT_SECOND]);
  await migrateDatabase(connection, [CREATE_LOG, INSERT_SECOND, INSERT_THIRD]);
  expect(await readState(connection)).toEqual({ user_version: 3, entries: ['second', 'third'] });
});

test('records a migration that ends with a comment', async () => {
  const { connection } = await createTestDevice();
  await migrateDatabase(connection, [`${CREATE_LOG} -- a comment`]);
  expect((await readState(connection)).user_version).toBe(1);
});

test('rolls back a failing migration and keeps the earlier ones', async () => {
  const { connection } = await createTestDevice();
  const migrations = [CREATE_LOG, INSERT_SECOND, 'DELETE FROM log; DROP TABLE missing', INSERT_THIRD];
  await expect(migrateDatabase(connection, migrations)).rejects.toThrow('no such table: missing');
  expect(await readState(connection)).toEqual({ user_version: 2, entries: ['second'] });
});

test('refuses a database from a newer build and leaves its bytes untouched', async () => {
  const { connection, sqlDatabase } = await createTestDevice();
  await migrateDatabase(connection, [CREATE_LOG, INSERT_SECOND]);
  const bytes = sqlDatabase.export();
  await expect(migrateDatabase(connection, [CREATE_LOG])).rejects.toThrow(
    'user_version is 2, but this build supports 1',
  );
  expect(sqlDatabase.export()).toEqual(bytes);
});
