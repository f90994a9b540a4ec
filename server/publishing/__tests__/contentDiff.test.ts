import * as fc from 'fast-check';
import { createEvent, createMosque, createPayload, FIRST_TIMESTAMP } from '../../__tests__/support/fixtures';
import { assignUpdateTimes, diffContent } from '../contentDiff';
import { formatDiff } from '../formatDiff';

const LATER_TIMESTAMP = '2027-02-01T00:00:00.000Z';
const diffRecords = (collection, previous, next) =>
  diffContent(createPayload({ [collection]: previous }), createPayload({ [collection]: next }));
const createJourney = (id) => ({
  id,
  title_en: id,
  title_ar: id,
  summary_en: id,
  summary_ar: id,
  event_ids: [],
});

test('ignores updated_at', () => {
  expect(
    diffRecords('events', [createEvent('a')], [createEvent('a', { updated_at: LATER_TIMESTAMP })]),
  ).toEqual([]);
});

test('names changed and deleted fields', () => {
  const [diff] = diffRecords(
    'events',
    [createEvent('a', { caveat_en: 'x' })],
    [createEvent('a', { lat: 1 })],
  );
  expect(diff.changed[0].fields).toEqual(['lat', 'caveat_en']);
});

test('reports a change of order', () => {
  const journeys = [createJourney('a'), createJourney('b')];
  expect(formatDiff(diffRecords('journeys', journeys, [...journeys].reverse()))).toContain(
    'The order changed.',
  );
});

test.each([
  ['events', 'the same Arabic title', createEvent('old'), createEvent('new', { title_ar: 'حدث old' })],
  ['events', 'the same body', createEvent('old'), createEvent('new', { body_en: 'Body old' })],
  ['mosques', 'the same coordinates', createMosque('old'), createMosque('new')],
  ['journeys', 'the same summary', createJourney('old'), { ...createJourney('new'), summary_en: 'old' }],
])('suspects a renamed id in %s with %s', (collection, _title, previous, next) => {
  expect(diffRecords(collection, [previous], [next])[0].removed[0].likelyNewId).toBe('new');
});

test('suspects no rename between events that share only coordinates', () => {
  expect(
    diffRecords('events', [createEvent('old')], [createEvent('new')])[0].removed[0].likelyNewId,
  ).toBeUndefined();
});

test('dates only the added and changed records', () => {
  const previous = [createEvent('unchanged'), createEvent('changed')];
  const next = [
    createEvent('unchanged', { updated_at: '' }),
    createEvent('changed', { lat: 1 }),
    createEvent('added'),
  ];
  expect(assignUpdateTimes(previous, next, LATER_TIMESTAMP).map((event) => event.updated_at)).toEqual([
    FIRST_TIMESTAMP,
    LATER_TIMESTAMP,
    LATER_TIMESTAMP,
  ]);
});

test('the previous ids, less the removed and plus the added, are the next ids', () => {
  const idsArbitrary = fc.uniqueArray(fc.constantFrom('a', 'b', 'c', 'd', 'e'));
  const createEvents = (ids) => ids.map((id) => createEvent(id));
  fc.assert(
    fc.property(idsArbitrary, idsArbitrary, (previousIds, nextIds) => {
      const diff = diffRecords('events', createEvents(previousIds), createEvents(nextIds));
      const ids = new Set(previousIds);
      diff.flatMap(({ removed }) => removed).forEach(({ record }) => ids.delete(record.id));
      diff.flatMap(({ added }) => added).forEach((record) => ids.add(record.id));
      expect(ids).toEqual(new Set(nextIds));
    }),
    { seed: 1 },
  );
});
