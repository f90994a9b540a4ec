import type { SqlConnection, SqlValue } from '../../domain/services/storageServices';
import { createTaskQueue } from '../../domain/taskQueue';
import { migrateDatabase } from './migrations';
import { runInTransaction } from './transaction';

export interface Database {
  runQuery<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  runTransaction<T>(task: (connection: SqlConnection) => Promise<T>): Promise<T>;
}

/**
 * Puts one connection behind one queue: on a shared connection, a write made during a transaction
 * would join it and roll back with it. The first use opens and migrates; a failure is retried by the next.
 */
export function createDatabase(openConnection: () => Promise<SqlConnection>): Database {
  const enqueueTask = createTaskQueue();
  let connection: SqlConnection | null = null;
  let isMigrated = false;

  async function getConnection(): Promise<SqlConnection> {
    connection ??= await openConnection();
    if (!isMigrated) await migrateDatabase(connection);
    isMigrated = true;
    return connection;
  }

  return {
    runQuery: (sql, parameters) => enqueueTask(async () => (await getConnection()).runQuery(sql, parameters)),
    runTransaction: (task) =>
      enqueueTask(async () => {
        const openedConnection = await getConnection();
        return runInTransaction(openedConnection, () => task(openedConnection));
      }),
  };
}
