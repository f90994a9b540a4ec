import { setTimeout } from 'node:timers/promises';
import { createPool, withClient } from '../../database/connection';
import { migrateDatabase } from '../../database/migrate';
import { createTemporaryDatabase } from '../../testing/temporaryDatabase';

const WAIT_TIMEOUT_MS = 30_000;

/** Gives the test file one migrated database, emptied before each test. */
export function setUpDatabase() {
  const context = { url: '', pool: undefined };
  let temporaryDatabase;
  beforeAll(async () => {
    temporaryDatabase = await createTemporaryDatabase();
    context.url = temporaryDatabase.url;
    context.pool = createPool(context.url);
    await withClient(context.url, migrateDatabase);
  });
  beforeEach(() => context.pool?.query('TRUNCATE feedback, content_releases RESTART IDENTITY'));
  afterAll(async () => {
    await context.pool?.end();
    await temporaryDatabase?.drop();
  });
  return context;
}

export async function selectFeedback(database) {
  return (await database.query('SELECT * FROM feedback ORDER BY id')).rows;
}

export async function waitUntil(condition) {
  const deadlineMs = Date.now() + WAIT_TIMEOUT_MS;
  while (!(await condition())) {
    if (Date.now() > deadlineMs) throw new Error(`condition is still false after ${WAIT_TIMEOUT_MS} ms`);
    await setTimeout(20);
  }
}

/** Blocks inserts into `feedback` while `callback` runs. */
export function withFeedbackTableLocked(databaseUrl, callback) {
  return withClient(databaseUrl, async (client) => {
    await client.query('BEGIN; LOCK TABLE feedback IN EXCLUSIVE MODE');
    await callback();
  });
}

export function waitForBlockedQuery(pool) {
  return waitUntil(async () => {
    const { rowCount } = await pool.query(
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
    );
    return rowCount > 0;
  });
}
