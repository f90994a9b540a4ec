import type { BiographyEvent, EventSummary, Journey, Mosque, Site } from '../../core/content/contentSchema';
import type { ContentUpdate, StoredContentVersion } from '../../core/content/contentUpdate';
import type { ContentRepository } from '../../domain/repositories';
import type { SqlConnection } from '../../domain/services/storageServices';
import type { Clock } from '../../domain/services/systemServices';
import type { Database } from './database';

type ContentTable = 'events' | 'event_details' | 'mosques' | 'sites' | 'journeys';
type QueryRunner = Pick<SqlConnection, 'runQuery'>;

const DELETE_ORPHANED_FAVOURITES = `
  DELETE FROM favourites
  WHERE (target_type = 'event' AND target_id NOT IN (SELECT id FROM events))
     OR (target_type = 'mosque' AND target_id NOT IN (SELECT id FROM mosques))`;

const REFRESH_NOTE_TITLES = `
  UPDATE notes
  SET event_title_en = events.record ->> 'title_en', event_title_ar = events.record ->> 'title_ar'
  FROM events WHERE events.id = notes.event_id`;

const SAVE_VERSION = `
  INSERT OR REPLACE INTO content_version (id, version, fetched_at, bundle_hash, item_count)
  VALUES (1, ?, ?, ?, (SELECT count(*) FROM events) + (SELECT count(*) FROM mosques))`;

/** Lists read only the summary; the long texts are read by id. */
function splitEvent(event: BiographyEvent): { summary: EventSummary; detail: { id: string } } {
  const { body_ar, body_en, caveat_ar, caveat_en, reviewed_by, sources, verses, ...summary } = event;
  const detail = { id: event.id, body_ar, body_en, caveat_ar, caveat_en, reviewed_by, sources, verses };
  return { summary, detail };
}

/** Passes the records as one JSON parameter: a statement for each would cross to native code hundreds of times. */
async function replaceRecords(
  connection: SqlConnection,
  table: ContentTable,
  records: { id: string }[],
  retainedIds: string[],
): Promise<void> {
  await connection.runQuery(`DELETE FROM ${table} WHERE id NOT IN (SELECT value FROM json_each(?))`, [
    JSON.stringify(retainedIds),
  ]);
  await connection.runQuery(
    `INSERT OR REPLACE INTO ${table} (id, position, record) SELECT value ->> 'id', key, value FROM json_each(?)`,
    [JSON.stringify(records)],
  );
}

async function replaceContentTables(connection: SqlConnection, update: ContentUpdate): Promise<void> {
  const { skippedIds } = update;
  const events = update.events.map(splitEvent);
  const summaries = events.map(({ summary }) => summary);
  const details = events.map(({ detail }) => detail);
  await replaceRecords(connection, 'events', summaries, skippedIds.events);
  await replaceRecords(connection, 'event_details', details, skippedIds.events);
  await replaceRecords(connection, 'mosques', update.mosques, skippedIds.mosques);
  await replaceRecords(connection, 'sites', update.sites, skippedIds.sites);
  await replaceRecords(connection, 'journeys', update.journeys, skippedIds.journeys);
}

async function readRecords<T>(runner: QueryRunner, table: ContentTable): Promise<T[]> {
  const rows = await runner.runQuery<{ record: string }>(`SELECT record FROM ${table} ORDER BY position`);
  return rows.map((row) => JSON.parse(row.record) as T);
}

async function readVersion(runner: QueryRunner): Promise<StoredContentVersion | null> {
  const [row] = await runner.runQuery<StoredContentVersion>(
    'SELECT version, fetched_at, item_count, bundle_hash FROM content_version',
  );
  return row ?? null;
}

export function createContentRepository(database: Database, clock: Clock): ContentRepository {
  return {
    getVersion: () => readVersion(database),

    getSnapshot: () =>
      database.runTransaction(async (connection) => ({
        version: await readVersion(connection),
        events: (await readRecords<EventSummary>(connection, 'events')).sort(
          (a, b) => a.sort_order - b.sort_order,
        ),
        mosques: await readRecords<Mosque>(connection, 'mosques'),
        sites: await readRecords<Site>(connection, 'sites'),
        journeys: await readRecords<Journey>(connection, 'journeys'),
      })),

    async findEvent(eventId) {
      const [row] = await database.runQuery<{ record: string }>(
        `SELECT json_patch(events.record, event_details.record) AS record
         FROM events JOIN event_details USING (id) WHERE id = ?`,
        [eventId],
      );
      return row ? (JSON.parse(row.record) as BiographyEvent) : null;
    },

    applyUpdate: (update, bundleHash) =>
      database.runTransaction(async (connection) => {
        await replaceContentTables(connection, update);
        await connection.runQuery(DELETE_ORPHANED_FAVOURITES);
        await connection.runQuery(REFRESH_NOTE_TITLES);
        await connection.runQuery(SAVE_VERSION, [update.version, clock.getNow().toISOString(), bundleHash]);
      }),
  };
}
