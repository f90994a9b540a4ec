import type { Database } from 'sql.js';
import type { KeyValueStorage, SqlConnection } from '../../src/domain/services/storageServices';
import type { DeviceSimulator } from './deviceSimulator';

const READ_ONLY_STATEMENT = /^\s*(SELECT|BEGIN|COMMIT|ROLLBACK|PRAGMA user_version$)/;

/** `saveDatabase` runs after each committed change, and never inside a transaction. */
export function createSqlJsConnection(database: Database, saveDatabase?: () => Promise<void>): SqlConnection {
  let isInTransaction = false;
  let hasUnsavedChanges = false;

  async function trackStatement(sql: string): Promise<void> {
    if (sql.startsWith('BEGIN')) isInTransaction = true;
    if (sql === 'COMMIT' || sql === 'ROLLBACK') isInTransaction = false;
    if (!READ_ONLY_STATEMENT.test(sql)) hasUnsavedChanges = true;
    if (isInTransaction || !hasUnsavedChanges) return;
    hasUnsavedChanges = false;
    await saveDatabase?.();
  }

  return {
    async executeScript(sql) {
      database.exec(sql);
      await trackStatement(sql);
    },
    async runQuery<Row>(sql: string, parameters = []) {
      const statement = database.prepare(sql, parameters);
      const rows: Row[] = [];
      try {
        while (statement.step()) rows.push(statement.getAsObject() as Row);
      } finally {
        statement.free();
      }
      await trackStatement(sql);
      return rows;
    },
  };
}

export function createMemoryStorage(): KeyValueStorage {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

/** Makes `connection` fail while the simulator's `isStorageFailing` is set. */
export function injectStorageFaults(connection: SqlConnection, simulator: DeviceSimulator): SqlConnection {
  async function throwIfFailing(): Promise<void> {
    if (simulator.getState().isStorageFailing) throw new Error('Injected fault: disk I/O error');
  }
  return {
    executeScript: (sql) =>
      sql === 'ROLLBACK'
        ? connection.executeScript(sql)
        : throwIfFailing().then(() => connection.executeScript(sql)),
    runQuery: (sql, parameters) => throwIfFailing().then(() => connection.runQuery(sql, parameters)),
  };
}
