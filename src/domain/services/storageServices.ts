export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs statements that take no parameters and return no rows. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement and returns its rows. */
  runQuery<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
