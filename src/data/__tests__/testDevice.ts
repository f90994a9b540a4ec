import initSqlJs from 'sql.js';
import { createMemoryStorage, createSqlJsConnection } from '../../../dev/fakes/fakeStorage';
import { parseContentUpdate } from '../../core/content/contentUpdate';
import { createRepositories } from '../createRepositories';

export const START_TIME = '2027-01-10T12:00:00.000Z';
export const FEEDBACK_INPUT = {
  category: 'correction',
  target_type: 'event',
  target_id: 'first',
  text: 'The date is wrong.',
};

export async function openSqlDatabase(bytes) {
  const { Database } = await initSqlJs();
  return new Database(bytes);
}

/** A phone's storage and clock. Each call of `openRepositories` is a launch of the app on that storage. */
export async function createTestDevice() {
  const sqlDatabase = await openSqlDatabase();
  const connection = createSqlJsConnection(sqlDatabase);
  const keyValueStorage = createMemoryStorage();
  let nowMs = Date.parse(START_TIME);
  const clock = { getNow: () => new Date(nowMs) };
  const locale = { getLanguageCode: () => 'en', getTimeZone: () => 'Asia/Riyadh' };
  const openRepositories = (overrides = {}) =>
    createRepositories({
      openDatabase: async () => connection,
      keyValueStorage,
      clock,
      locale,
      ...overrides,
    });
  return {
    ...openRepositories(),
    sqlDatabase,
    connection,
    keyValueStorage,
    clock,
    openRepositories,
    advanceClock(milliseconds) {
      nowMs += milliseconds;
    },
  };
}

export function applyPayload(contentRepository, payload) {
  const item_count = payload.events.length + payload.mosques.length;
  return contentRepository.applyUpdate(
    parseContentUpdate(payload, { version: payload.version, item_count }),
    null,
  );
}

export function createNoteSubject({ id, title_en, title_ar }) {
  return { event_id: id, event_title_en: title_en, event_title_ar: title_ar };
}
