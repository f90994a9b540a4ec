import { createTestEvent } from '../../../../dev/fakes/testContent';
import { getDirectionsTarget, getLocationCertainty, groupEventsBySite, isInMakkahArea, resolveJourneys } from '../siteRules';

const SAFA = { id: 'safa', lat: 21.4219, lng: 39.8274 };
const HIRA = { id: 'hira', lat: 21.4576, lng: 39.8592 };

test('treats a record without a stated certainty as approximate', () => {
  expect(getLocationCertainty({})).toBe('approximate');
});

test.each([
  ['Arafat', { lat: 21.3549, lng: 39.9842 }, true],
  ['al-Hudaybiya', { lat: 21.4421, lng: 39.6256 }, true],
  ["Ta'if", { lat: 21.2703, lng: 40.4158 }, false],
])('decides whether %s is in the Makkah area', (_name, coordinates, expected) => {
  expect(isInMakkahArea(coordinates)).toBe(expected);
});

describe('directions', () => {
  test.each(['known', 'traditional'])('lead to a %s site', (certainty) => {
    expect(getDirectionsTarget(SAFA, certainty)).toEqual({ lat: SAFA.lat, lng: SAFA.lng });
  });

  test.each(['approximate', 'unknown'])('are not offered to an %s site', (certainty) => {
    expect(getDirectionsTarget(SAFA, certainty)).toBeNull();
  });

  test("lead to a cave's trailhead", () => {
    const trailhead = { lat: 21.4531, lng: 39.8601 };
    expect(getDirectionsTarget({ ...HIRA, access: { trailhead } }, 'known')).toEqual(trailhead);
  });

  test('are not offered to a cave without a trailhead', () => {
    expect(getDirectionsTarget({ ...HIRA, access: {} }, 'known')).toBeNull();
  });
});

describe('a site', () => {
  test('lists its own events in order', () => {
    const [first, second, third] = ['safa', 'hira', 'safa'].map((site_id, index) =>
      createTestEvent(`event-${index}`, { site_id }),
    );
    expect(groupEventsBySite([SAFA, HIRA], [first, second, third])).toEqual([
      { ...SAFA, events: [first, third] },
      { ...HIRA, events: [second] },
    ]);
  });

  test('never lists an event whose location is unknown', () => {
    const locatedEvent = createTestEvent('a', { site_id: 'safa' });
    const unlocatedEvent = createTestEvent('b', { site_id: 'safa', location_certainty: 'unknown' });
    expect(groupEventsBySite([SAFA], [locatedEvent, unlocatedEvent])[0].events).toEqual([locatedEvent]);
  });

  test('is omitted when no event names it', () => {
    expect(groupEventsBySite([SAFA], [createTestEvent('a'), createTestEvent('b', { site_id: 'x' })])).toEqual([]);
  });
});

describe('a journey', () => {
  const eventsById = new Map(['a', 'b'].map((id) => [id, createTestEvent(id)]));

  test('keeps the order of its stops and omits a deleted event', () => {
    const [journey] = resolveJourneys([{ id: 'hijra', event_ids: ['b', 'deleted', 'a'] }], eventsById);
    expect(journey.stops.map(({ id }) => id)).toEqual(['b', 'a']);
  });

  test('is omitted when all its events are deleted', () => {
    expect(resolveJourneys([{ id: 'hijra', event_ids: ['deleted'] }], eventsById)).toEqual([]);
  });
});
