import * as fc from 'fast-check';
import { createTestEvent, createTestMosque, TEST_CONTENT } from '../../../../dev/fakes/testContent';
import { parseContentUpdate, shouldApplyBundledContent } from '../contentUpdate';

const SITE = { id: 'hira', name_en: 'Hira', name_ar: 'حراء', lat: 21.45, lng: 39.85, illustration: 'mountain' };

function createEvents(count, overrides = {}, idPrefix = 'event') {
  return Array.from({ length: count }, (_, index) => createTestEvent(`${idPrefix}-${index}`, overrides));
}

function parseRecords(records) {
  const payload = { version: 2, events: createEvents(1), mosques: [createTestMosque('mosque')], ...records };
  return parseContentUpdate(payload, { version: 2, item_count: payload.events.length + payload.mosques.length });
}

/** The payload has `itemCount` records, of which one is a mosque. */
function parseWithInvalidEvents(invalidCount, itemCount) {
  return parseRecords({
    events: [...createEvents(itemCount - invalidCount - 1), ...createEvents(invalidCount, { lat: 91 }, 'invalid')],
  });
}

describe('a payload', () => {
  test("is valid with exactly the base fields", () => {
    const { version, events, mosques } = TEST_CONTENT;
    const update = parseContentUpdate({ version, events, mosques }, { version, item_count: 6 });
    expect(update).toMatchObject({ version, events, mosques, sites: [], journeys: [] });
  });

  test('has its unknown fields ignored', () => {
    const update = parseRecords({ events: [{ ...createTestEvent('a'), audio_url: 'a.mp3' }], quizzes: [] });
    expect(update.events).toEqual([createTestEvent('a')]);
    expect(update).not.toHaveProperty('quizzes');
  });

  test('is accepted with exactly 10% invalid records', () => {
    expect(parseWithInvalidEvents(10, 100).events).toHaveLength(89);
  });

  test('is rejected with 11% invalid records', () => {
    expect(() => parseWithInvalidEvents(11, 100)).toThrow('11 of 100 records are invalid');
  });

  test('is rejected exactly when more than a tenth of its records are invalid', () => {
    fc.assert(
      fc.property(fc.nat(8), fc.integer({ min: 10, max: 80 }), (invalidCount, itemCount) => {
        const parsePayload = () => parseWithInvalidEvents(invalidCount, itemCount);
        if (invalidCount * 10 > itemCount) expect(parsePayload).toThrow('records are invalid');
        else expect(parsePayload().skippedIds.events).toHaveLength(invalidCount);
      }),
      { seed: 1 },
    );
  });

  test.each(['events', 'mosques'])('is rejected with no %s', (table) => {
    expect(() => parseRecords({ [table]: [] })).toThrow('at least one valid event and one valid mosque');
  });

  test('is rejected when its only mosque is invalid', () => {
    const records = { events: createEvents(20), mosques: [createTestMosque('a', { lat: 91 })] };
    expect(() => parseRecords(records)).toThrow('one valid mosque');
  });

  test('is rejected with a version other than the one requested', () => {
    expect(() => parseRecords({ version: 3 })).toThrow('Content version is 3, expected 2');
  });

  test('is rejected with a record count other than item_count', () => {
    expect(() => parseContentUpdate(TEST_CONTENT, { version: 1, item_count: 7 })).toThrow(
      'Content has 6 records, expected item_count 7',
    );
  });

  test.each([[null], ['<html>'], [[]], [{ version: 1 }]])('is rejected when it is %j', (payload) => {
    expect(() => parseContentUpdate(payload, { version: 1, item_count: 0 })).toThrow();
  });

  test('does not count an invalid site towards the 10%', () => {
    const update = parseRecords({ sites: [SITE, { ...SITE, id: 'thawr', lat: 91 }] });
    expect([update.sites, update.skippedIds.sites]).toEqual([[SITE], ['thawr']]);
  });
});

describe('a record', () => {
  test.each([
    { lat: 90.01 },
    { lat: -90.01 },
    { lng: 180.01 },
    { lng: -180.01 },
    { lat: '21.4' },
    { title_en: '' },
    { title_ar: ' \n\t' },
    { body_en: undefined },
    { body_ar: '\u00a0' },
    { place_name: ' ' },
    { category: 'journey' },
    { era: 'medinan' },
  ])('of an event is skipped with %p', (overrides) => {
    const update = parseRecords({ events: [...createEvents(9), createTestEvent('invalid', overrides)] });
    expect([update.events.length, update.skippedIds.events]).toEqual([9, ['invalid']]);
  });

  test.each([{ name_en: ' ' }, { name_ar: '' }, { id: ' ' }, { lng: 181 }])(
    'of a mosque is skipped with %p',
    (overrides) => {
      const mosques = [createTestMosque('valid'), createTestMosque('invalid', overrides)];
      expect(parseRecords({ events: createEvents(9), mosques }).mosques).toEqual([mosques[0]]);
    },
  );

  test('is valid at the limits of latitude and longitude', () => {
    const events = [createTestEvent('a', { lat: 90, lng: 180 }), createTestEvent('b', { lat: -90, lng: -180 })];
    expect(parseRecords({ events }).events).toEqual(events);
  });

  test('is valid with empty text that is not required', () => {
    const events = [createTestEvent('a', { hijri_text: '', greg_text: '' })];
    const mosques = [createTestMosque('a', { district: '', description: '' })];
    expect(parseRecords({ events, mosques })).toMatchObject({ events, mosques });
  });

  test('is skipped when it repeats an id, and the first one stays', () => {
    const events = [...createEvents(9), createTestEvent('event-0', { title_en: 'Repeated' })];
    expect(parseRecords({ events }).events).toEqual(createEvents(9));
  });

  test('that repeats an id counts as invalid', () => {
    expect(() => parseRecords({ events: [createTestEvent('a'), createTestEvent('a')] })).toThrow('1 of 3');
  });

  test('that is arbitrary JSON is skipped without affecting the others', () => {
    fc.assert(
      fc.property(fc.jsonValue({ maxDepth: 2 }), (record) => {
        expect(parseRecords({ events: [record, ...createEvents(9)] }).events).toEqual(createEvents(9));
      }),
      { seed: 1 },
    );
  });
});

describe('bundled content of version 2', () => {
  const manifest = { version: 2, item_count: 6, hash: 'new' };

  test.each([
    ['applies at first launch', null, true],
    ['replaces an older bundled copy', { version: 1, bundle_hash: 'old' }, true],
    ['replaces an older download', { version: 1, bundle_hash: null }, true],
    ['replaces a bundled version 2 with another hash', { version: 2, bundle_hash: 'old' }, true],
    ['does not replace itself', { version: 2, bundle_hash: 'new' }, false],
    ['does not replace a downloaded version 2', { version: 2, bundle_hash: null }, false],
    ['does not replace a newer download', { version: 3, bundle_hash: null }, false],
    ['does not replace a newer bundled copy', { version: 3, bundle_hash: 'old' }, false],
  ])('%s', (_title, stored, expected) => {
    expect(shouldApplyBundledContent(manifest, stored)).toBe(expected);
  });
});
