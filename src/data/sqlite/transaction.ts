import type { SqlConnection } from '../../domain/services/storageServices';

export async function runInTransaction<T>(connection: SqlConnection, task: () => Promise<T>): Promise<T> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await task();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself after some errors, such as a full disk; ROLLBACK then fails.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
