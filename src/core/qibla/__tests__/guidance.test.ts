import { KAABA_COORDINATES } from '../../geo/coordinates';
import { computeGuidance } from '../guidance';

const METERS_PER_DEGREE = 111_194.93;
const MINUTE_MS = 60_000;
const LONDON = { lat: 51.5074, lng: -0.1278 };
const MAKKAH_CITY = { lat: 21.4266, lng: 39.8256 };

function createFix(metersNorthOfKaaba, accuracy_m = 5) {
  return {
    ...KAABA_COORDINATES,
    lat: KAABA_COORDINATES.lat + metersNorthOfKaaba / METERS_PER_DEGREE,
    accuracy_m,
  };
}

function createCachedFix(metersNorthOfKaaba, ageMinutes) {
  return { ...createFix(metersNorthOfKaaba), ageMs: ageMinutes * MINUTE_MS };
}

function computeQibla(candidates, target = KAABA_COORDINATES) {
  return computeGuidance({ liveFix: null, cachedFix: null, manualCity: null, ...candidates }, target);
}

// Expected bearings from the tests of batoulapps/adhan-js.
test.each([
  ['London', LONDON, 118.987],
  ['New York', { lat: 40.7128, lng: -74.0059 }, 58.4817],
  ['Sydney', { lat: -33.8688, lng: 151.2093 }, 277.4996],
])('gives the qibla of %s', (_, manualCity, expected) => {
  expect(computeQibla({ manualCity }).bearingDegrees).toBeCloseTo(expected, 2);
});

test('points to any other target', () => {
  expect(computeQibla({ liveFix: createFix(0) }, createFix(3000))).toMatchObject({
    bearingDegrees: 0,
    distanceMeters: expect.closeTo(3000, 0),
  });
});

describe('choice of position', () => {
  test('reports no position when there is none', () => {
    expect(computeQibla({})).toEqual({ kind: 'no_position' });
  });

  test('prefers a distant manual city to a distant live fix', () => {
    expect(computeQibla({ manualCity: LONDON, liveFix: createFix(25_100) }).source).toBe('manual');
  });

  test('prefers a live fix within 25 km to a distant manual city', () => {
    expect(computeQibla({ manualCity: LONDON, liveFix: createFix(24_900) }).source).toBe('gps');
  });

  test('prefers any live fix to a manual city within 25 km', () => {
    expect(computeQibla({ manualCity: MAKKAH_CITY, liveFix: createFix(900_000) }).source).toBe('gps');
  });

  test('prefers a live fix to a cached fix', () => {
    expect(computeQibla({ liveFix: createFix(2000), cachedFix: createCachedFix(2000, 1) }).source).toBe(
      'gps',
    );
  });

  test('uses a distant cached fix of any age', () => {
    expect(computeQibla({ cachedFix: createCachedFix(25_100, 10_000) }).source).toBe('cached');
  });

  test('uses a cached fix under an hour old and over 1 km away in place of a city within 25 km', () => {
    expect(computeQibla({ manualCity: MAKKAH_CITY, cachedFix: createCachedFix(1010, 59) }).source).toBe(
      'cached',
    );
  });

  test.each([
    ['a manual city within 25 km', { manualCity: MAKKAH_CITY }],
    ['an hour-old cached fix within 25 km', { cachedFix: createCachedFix(5000, 60) }],
    ['a recent cached fix within 1 km', { cachedFix: createCachedFix(990, 1) }],
    ['a recent cached fix at the Kaaba', { cachedFix: createCachedFix(10, 1) }],
    [
      'Makkah and an old cached fix from abroad',
      { manualCity: MAKKAH_CITY, cachedFix: createCachedFix(900_000, 600) },
    ],
  ])('needs a live fix given only %s', (_, candidates) => {
    expect(computeQibla(candidates)).toEqual({ kind: 'needs_live_fix' });
  });
});

describe('near the target', () => {
  test('reports arrival within 50 m for a fix accurate to 50 m', () => {
    expect(computeQibla({ liveFix: createFix(49, 50) })).toEqual({ kind: 'at_target' });
  });

  test('does not report arrival for a less accurate fix', () => {
    expect(computeQibla({ liveFix: createFix(0, 51) })).toEqual({
      kind: 'too_close',
      distanceMeters: 0,
      accuracyMeters: 51,
    });
  });

  test('does not report arrival beyond 50 m', () => {
    expect(computeQibla({ liveFix: createFix(51) }).kind).toBe('direction');
  });

  test('gives the uncertainty as the arcsine of accuracy over distance', () => {
    expect(computeQibla({ liveFix: createFix(200, 100) }).uncertaintyDegrees).toBeCloseTo(30);
  });

  test.each([
    [17, true],
    [18, false],
  ])('confirms alignment up to 10° of uncertainty (%i m at 100 m: %s)', (accuracy, expected) => {
    expect(computeQibla({ liveFix: createFix(100, accuracy) }).canConfirmAlignment).toBe(expected);
  });

  test.each([
    [70, 'direction'],
    [71, 'too_close'],
  ])('gives a direction up to 45° of uncertainty (%i m at 100 m: %s)', (accuracy, expected) => {
    expect(computeQibla({ liveFix: createFix(100, accuracy) }).kind).toBe(expected);
  });
});

test('uses a recent cached fix near the Kaaba in place of a distant manual city', () => {
  expect(computeQibla({ manualCity: LONDON, cachedFix: createCachedFix(-1500, 1) })).toMatchObject({
    source: 'cached',
    bearingDegrees: expect.closeTo(0),
  });
});

test('shows no needle for a distant manual city when a recent cached fix is beside the Kaaba', () => {
  expect(computeQibla({ manualCity: LONDON, cachedFix: createCachedFix(300, 1) }).kind).toBe(
    'needs_live_fix',
  );
});
