import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '../../domain/services/storageServices';

const DATABASE_NAME = 'makkah-heritage.db';

export async function openDatabase(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  return {
    executeScript: (sql) => database.execAsync(sql),
    runQuery: (sql, parameters = []) => database.getAllAsync(sql, parameters),
  };
}
