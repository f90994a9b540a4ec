import { Client, Pool } from 'pg';

// The two together stay under the app's 10 s timeout, so that a phone receives the 503.
const CONNECTION_TIMEOUT_MS = 3000;
const QUERY_TIMEOUT_MS = 5000;

export type Database = Pick<Pool, 'query'>;

/** A refused connection to a name with several addresses has a `code` and an empty `message`. */
export function describeDatabaseError(error: unknown): string {
  const { message, code } = error as NodeJS.ErrnoException;
  return message || String(code);
}

/** Opens one connection with no query timeout, passes it to `callback`, and closes it. */
export async function withClient<T>(
  databaseUrl: string,
  callback: (client: Client) => Promise<T>,
): Promise<T> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // An unhandled 'error' event would end the process. The next query reports the lost connection.
  client.on('error', () => {});
  try {
    await client.connect();
  } catch (error) {
    throw new Error(
      `Cannot connect to PostgreSQL (${describeDatabaseError(error)}). ` +
        'Start PostgreSQL, or set DATABASE_URL to the address of a running server.',
      { cause: error },
    );
  }
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}

export function createPool(databaseUrl: string): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  // Emitted when an idle connection is lost. The pool discards it and connects again on demand.
  pool.on('error', () => {});
  return pool;
}
