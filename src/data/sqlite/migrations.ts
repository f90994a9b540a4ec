import type { SqlConnection } from '../../domain/services/storageServices';
import { runInTransaction } from './transaction';

// Content rows hold JSON, so that a new optional field needs no migration.
const CREATE_TABLES = `
  CREATE TABLE content_version (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    version INTEGER NOT NULL,
    fetched_at TEXT NOT NULL,
    item_count INTEGER NOT NULL,
    bundle_hash TEXT
  );
  CREATE TABLE events (id TEXT PRIMARY KEY, position INTEGER NOT NULL, record TEXT NOT NULL);
  CREATE TABLE event_details (id TEXT PRIMARY KEY, position INTEGER NOT NULL, record TEXT NOT NULL);
  CREATE TABLE mosques (id TEXT PRIMARY KEY, position INTEGER NOT NULL, record TEXT NOT NULL);
  CREATE TABLE sites (id TEXT PRIMARY KEY, position INTEGER NOT NULL, record TEXT NOT NULL);
  CREATE TABLE journeys (id TEXT PRIMARY KEY, position INTEGER NOT NULL, record TEXT NOT NULL);
  CREATE TABLE favourites (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    target_type TEXT NOT NULL,
    target_id TEXT NOT NULL,
    created_at TEXT NOT NULL,
    UNIQUE (target_type, target_id)
  );
  CREATE TABLE notes (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    event_id TEXT NOT NULL UNIQUE,
    event_title_en TEXT NOT NULL,
    event_title_ar TEXT NOT NULL,
    text TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  );
  CREATE TABLE feedback_drafts (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    client_id TEXT NOT NULL DEFAULT (lower(hex(randomblob(16)))),
    category TEXT NOT NULL,
    target_type TEXT,
    target_id TEXT,
    text TEXT NOT NULL,
    state TEXT NOT NULL DEFAULT 'queued',
    attempts INTEGER NOT NULL DEFAULT 0,
    next_attempt_at TEXT,
    created_at TEXT NOT NULL
  );
`;

/** Migration number N is at index N - 1. Append only: a released migration never changes. */
const MIGRATIONS = [CREATE_TABLES];

export async function migrateDatabase(
  connection: SqlConnection,
  migrations: string[] = MIGRATIONS,
): Promise<void> {
  const [row] = await connection.runQuery<{ user_version: number }>('PRAGMA user_version');
  const appliedCount = row?.user_version ?? 0;
  if (appliedCount > migrations.length) {
    throw new Error(`Database user_version is ${appliedCount}, but this build supports ${migrations.length}`);
  }
  for (const [index, sql] of migrations.entries()) {
    if (index < appliedCount) continue;
    await runInTransaction(connection, async () => {
      await connection.executeScript(sql);
      await connection.executeScript(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
