import { openDatabaseAsync } from 'expo-sqlite';

import { openDatabase } from '../sqliteConnection';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const database = { execAsync: jest.fn(), getAllAsync: jest.fn() };

beforeEach(() => {
  jest.resetAllMocks();
  openDatabaseAsync.mockResolvedValue(database);
});

test('opens the file that holds the data of installed versions', async () => {
  await openDatabase();
  expect(openDatabaseAsync).toHaveBeenCalledWith('makkah-heritage.db');
});

test('runs a script through execAsync, the only call that takes several statements', async () => {
  const connection = await openDatabase();
  await connection.executeScript('CREATE TABLE a (id); CREATE TABLE b (id)');
  expect(database.execAsync).toHaveBeenCalledWith('CREATE TABLE a (id); CREATE TABLE b (id)');
});

test('binds the parameters of a query and returns its rows', async () => {
  database.getAllAsync.mockResolvedValue([{ id: 1 }]);
  const connection = await openDatabase();
  const rows = await connection.runQuery('SELECT id FROM notes WHERE text = ?', ["Ta'if"]);
  expect(database.getAllAsync).toHaveBeenCalledWith('SELECT id FROM notes WHERE text = ?', ["Ta'if"]);
  expect(rows).toEqual([{ id: 1 }]);
});

test('binds an empty list for a query without parameters', async () => {
  const connection = await openDatabase();
  await connection.runQuery('PRAGMA user_version');
  expect(database.getAllAsync).toHaveBeenCalledWith('PRAGMA user_version', []);
});

test('rejects when the file cannot be opened', async () => {
  openDatabaseAsync.mockRejectedValue(new Error('unable to open database file'));
  await expect(openDatabase()).rejects.toThrow('unable to open database file');
});

test('rejects when a statement fails', async () => {
  database.getAllAsync.mockRejectedValue(new Error('database or disk is full'));
  const connection = await openDatabase();
  await expect(connection.runQuery('DELETE FROM notes')).rejects.toThrow('database or disk is full');
});
