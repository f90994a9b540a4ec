import * as fc from 'fast-check';
import { createTestEvent, createTestMosque, TEST_CONTENT } from '../../../../dev/fakes/testContent';
import { applyPayload, createNoteSubject, createTestDevice, START_TIME } from '../../__tests__/testDevice';

const EVENT = createTestEvent('hira', { sort_order: 0 });
const MOSQUE = createTestMosque('jinn');
const EVENT_TARGET = { target_type: 'event', target_id: EVENT.id };
const MOSQUE_TARGET = { target_type: 'mosque', target_id: MOSQUE.id };
const PADDING_MOSQUES = Array.from({ length: 20 }, (_, index) => createTestMosque(`mosque-${index}`));

/** Adds enough valid records that two invalid ones stay under 10%. */
function createPayload(version, { events = [], mosques = [], ...tables } = {}) {
  return {
    version,
    events: [...events, ...TEST_CONTENT.events],
    mosques: [...mosques, ...PADDING_MOSQUES],
    ...tables,
  };
}

let device;

beforeEach(async () => {
  device = await createTestDevice();
  await applyPayload(device.content, createPayload(1, { events: [EVENT], mosques: [MOSQUE] }));
  await device.favourites.toggleFavourite(EVENT_TARGET);
  await device.favourites.toggleFavourite(MOSQUE_TARGET);
  await device.notes.saveNote(createNoteSubject(EVENT), 'visit at dawn');
});

describe('reading', () => {
  test('returns the version with the count of events plus mosques', async () => {
    expect(await device.content.getVersion()).toEqual({
      version: 1,
      item_count: 25,
      fetched_at: START_TIME,
      bundle_hash: null,
    });
  });

  test('lists events in chronological order', async () => {
    await applyPayload(device.content, createPayload(2, { events: [{ ...EVENT, sort_order: 10 }] }));
    const { events } = await device.content.getSnapshot();
    expect(events.map(({ id }) => id)).toEqual(['first', 'muzdalifa', 'last', 'hira']);
  });

  test('lists events without their bodies', async () => {
    const { events } = await device.content.getSnapshot();
    expect(events[0]).toEqual({ ...EVENT, body_en: undefined, body_ar: undefined });
  });

  test("lists sites and journeys in the editor's order", async () => {
    const sites = ['b', 'a'].map((id) => ({
      id,
      name_en: id,
      name_ar: id,
      lat: 21,
      lng: 39,
      illustration: 'valley',
    }));
    const journeys = ['b', 'a'].map((id) => ({
      id,
      title_en: id,
      title_ar: id,
      summary_en: id,
      summary_ar: id,
      event_ids: ['first'],
    }));
    await applyPayload(device.content, createPayload(2, { sites, journeys }));
    expect(await device.content.getSnapshot()).toMatchObject({ sites, journeys });
  });

  test('returns an event whole, whatever characters its id and text hold', async () => {
    const textArbitrary = fc
      .string({ unit: fc.constantFrom(...'0aم🕋\'"\\%_?$;{\n') })
      .map((text) => `1${text}`);
    await fc.assert(
      fc.asyncProperty(textArbitrary, textArbitrary, async (id, text) => {
        const sources = [{ collection: 'bukhari', reference: '3', search_phrase: text }];
        const event = createTestEvent(id, { title_ar: text, body_en: text, aliases: [text], sources });
        await applyPayload(device.content, createPayload(2, { events: [event] }));
        expect(await device.content.findEvent(id)).toEqual(event);
      }),
      { seed: 1, numRuns: 30 },
    );
  });
});

describe('an update that deletes records', () => {
  beforeEach(() => applyPayload(device.content, createPayload(2)));

  test('removes the event and the mosque', async () => {
    expect(await device.content.findEvent(EVENT.id)).toBeNull();
    expect((await device.content.getSnapshot()).mosques).toEqual(PADDING_MOSQUES);
  });

  test('removes their favourites', async () => {
    expect(await device.favourites.listFavourites()).toEqual([]);
  });

  test("keeps the orphaned note with its event's titles", async () => {
    expect(await device.notes.listNotes()).toMatchObject([
      { ...createNoteSubject(EVENT), text: 'visit at dawn' },
    ]);
  });

  test('reattaches the note, under the new titles, when the event returns', async () => {
    const event = { ...EVENT, title_en: 'The cave', title_ar: 'الغار' };
    await applyPayload(device.content, createPayload(3, { events: [event] }));
    expect(await device.notes.listNotes()).toMatchObject([
      { ...createNoteSubject(event), text: 'visit at dawn' },
    ]);
  });
});

test("removes a deleted mosque's favourite although an event has the same id", async () => {
  await applyPayload(device.content, createPayload(2, { events: [EVENT, createTestEvent(MOSQUE.id)] }));
  expect(await device.favourites.listFavourites()).toEqual([EVENT_TARGET]);
});

describe('an update that skips invalid records', () => {
  const invalidRecords = {
    events: [{ ...EVENT, title_en: 'Changed', lat: 999 }],
    mosques: [{ ...MOSQUE, name_ar: ' ' }],
  };

  beforeEach(() => applyPayload(device.content, createPayload(2, invalidRecords)));

  test('keeps their stored copies', async () => {
    expect(await device.content.findEvent(EVENT.id)).toEqual(EVENT);
    expect((await device.content.getSnapshot()).mosques).toContainEqual(MOSQUE);
  });

  test('keeps their favourites and notes', async () => {
    expect(await device.favourites.listFavourites()).toEqual([MOSQUE_TARGET, EVENT_TARGET]);
    expect(await device.notes.listNotes()).toMatchObject([createNoteSubject(EVENT)]);
  });

  test('does not stop a later update from deleting them', async () => {
    await applyPayload(device.content, createPayload(3));
    expect(await device.content.findEvent(EVENT.id)).toBeNull();
  });
});

describe('an update that fails in the middle of its transaction', () => {
  test.each(['mosques', 'content_version'])('at the table %s changes nothing', async (table) => {
    const snapshot = await device.content.getSnapshot();
    await device.connection.executeScript(
      `CREATE TRIGGER fault BEFORE INSERT ON ${table} BEGIN SELECT RAISE(ABORT, 'disk full'); END`,
    );
    await expect(applyPayload(device.content, createPayload(2))).rejects.toThrow('disk full');

    expect(await device.content.getSnapshot()).toEqual(snapshot);
    expect(await device.content.findEvent(EVENT.id)).toEqual(EVENT);
    expect(await device.favourites.listFavourites()).toEqual([MOSQUE_TARGET, EVENT_TARGET]);
  });

  test('keeps a note that was saved meanwhile', async () => {
    let noteSave;
    async function runQuery(sql, parameters) {
      if (sql.includes('DELETE FROM events'))
        noteSave = notes.saveNote(createNoteSubject(EVENT), 'saved meanwhile');
      if (sql.includes('INTO content_version')) throw new Error('disk full');
      return device.connection.runQuery(sql, parameters);
    }
    const { content, notes } = device.openRepositories({
      openDatabase: async () => ({ ...device.connection, runQuery }),
    });

    await expect(applyPayload(content, createPayload(2))).rejects.toThrow('disk full');
    await noteSave;
    expect(await notes.listNotes()).toMatchObject([{ text: 'saved meanwhile' }]);
  });
});
