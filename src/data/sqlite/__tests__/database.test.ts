import { createDeviceSimulator } from '../../../../dev/fakes/deviceSimulator';
import { createSqlJsConnection, injectStorageFaults } from '../../../../dev/fakes/fakeStorage';
import { createTestDevice, openSqlDatabase } from '../../__tests__/testDevice';
import { createDatabase } from '../database';

const LIST_FAVOURITES = 'SELECT target_id FROM favourites';
const INSERT_FAVOURITE =
  "INSERT INTO favourites (target_type, target_id, created_at) VALUES ('event', ?, '')";

test('opens one connection for concurrent first queries', async () => {
  const { connection } = await createTestDevice();
  const openConnection = jest.fn().mockResolvedValue(connection);
  const database = createDatabase(openConnection);
  await Promise.all([database.runQuery(LIST_FAVOURITES), database.runQuery(LIST_FAVOURITES)]);
  expect(openConnection).toHaveBeenCalledTimes(1);
});

test('retries a failed open at the next query', async () => {
  const { connection } = await createTestDevice();
  const openConnection = jest.fn().mockRejectedValueOnce(new Error('locked')).mockResolvedValue(connection);
  const database = createDatabase(openConnection);
  await expect(database.runQuery(LIST_FAVOURITES)).rejects.toThrow('locked');
  expect(await database.runQuery(LIST_FAVOURITES)).toEqual([]);
});

test('retries a failed migration at the next query', async () => {
  const { connection } = await createTestDevice();
  const simulator = createDeviceSimulator({ isStorageFailing: true });
  const database = createDatabase(async () => injectStorageFaults(connection, simulator));
  await expect(database.runQuery(LIST_FAVOURITES)).rejects.toThrow('disk I/O error');
  simulator.updateState({ isStorageFailing: false });
  expect(await database.runQuery(LIST_FAVOURITES)).toEqual([]);
});

test('refuses every write to a database from a newer build', async () => {
  const { connection } = await createTestDevice();
  await createDatabase(async () => connection).runQuery('PRAGMA user_version = 999');
  const database = createDatabase(async () => connection);
  await expect(database.runQuery(INSERT_FAVOURITE, ['a'])).rejects.toThrow('user_version is 999');
  await expect(database.runQuery(INSERT_FAVOURITE, ['a'])).rejects.toThrow('user_version is 999');
  expect(await connection.runQuery(LIST_FAVOURITES)).toEqual([]);
});

test('reports a corrupt file again on a retry instead of replacing it', async () => {
  const sqlDatabase = await openSqlDatabase(new Uint8Array(1024).fill(7));
  const database = createDatabase(async () => createSqlJsConnection(sqlDatabase));
  await expect(database.runQuery(LIST_FAVOURITES)).rejects.toThrow('file is not a database');
  await expect(database.runQuery(LIST_FAVOURITES)).rejects.toThrow('file is not a database');
});

test('reports the original error when SQLite has already rolled back', async () => {
  const { connection } = await createTestDevice();
  const database = createDatabase(async () => connection);
  const transaction = database.runTransaction(() =>
    connection.runQuery('INSERT OR ROLLBACK INTO notes (id) VALUES (1)'),
  );
  await expect(transaction).rejects.toThrow('NOT NULL constraint failed');
});

test('rolls back when the commit fails, and runs the next transaction', async () => {
  const { connection } = await createTestDevice();
  const simulator = createDeviceSimulator();
  const database = createDatabase(async () => injectStorageFaults(connection, simulator));
  const transaction = database.runTransaction(async (runner) => {
    await runner.runQuery(INSERT_FAVOURITE, ['a']);
    simulator.updateState({ isStorageFailing: true });
  });
  await expect(transaction).rejects.toThrow('disk I/O error');

  simulator.updateState({ isStorageFailing: false });
  await database.runTransaction((runner) => runner.runQuery(INSERT_FAVOURITE, ['b']));
  expect(await database.runQuery(LIST_FAVOURITES)).toEqual([{ target_id: 'b' }]);
});
