import { moveNorth } from '../../geo/__tests__/fixtures';
import { DAY_MS } from '../../time/duration';
import { detectTravel } from '../travelCheck';
import { CACHED_FIX, LIVE_FIX, MANUAL_CAIRO, NOW } from './fixtures';

const NEEDS_CONFIRMATION = { kind: 'needs_confirmation' };

function checkTravel(input) {
  return detectTravel({ manualLocation: null, fix: null, phoneTimeZone: 'Africa/Cairo', now: NOW, ...input });
}

describe('with a manual city', () => {
  const manualLocation = MANUAL_CAIRO;

  test('reports a live fix over 100 km away', () => {
    expect(checkTravel({ manualLocation, fix: moveNorth(LIVE_FIX, 101_000) })).toEqual({
      kind: 'far_from_city',
      distanceMeters: expect.closeTo(101_000),
    });
  });

  test('accepts a live fix within 100 km, even in another zone', () => {
    expect(
      checkTravel({ manualLocation, fix: moveNorth(LIVE_FIX, 99_000), phoneTimeZone: 'Asia/Riyadh' }),
    ).toBeNull();
  });

  test('ignores a distant cached fix', () => {
    expect(checkTravel({ manualLocation, fix: moveNorth(CACHED_FIX, 500_000) })).toBeNull();
  });

  test("asks when the phone's zone has changed since the city was stored", () => {
    expect(checkTravel({ manualLocation, phoneTimeZone: 'Asia/Riyadh' })).toEqual(NEEDS_CONFIRMATION);
  });

  test.each(['Europe/London', undefined])(
    'does not ask in London about a city stored with phone_tz %s',
    (phone_tz) => {
      expect(
        checkTravel({ manualLocation: { ...manualLocation, phone_tz }, phoneTimeZone: 'Europe/London' }),
      ).toBeNull();
    },
  );
});

describe('with a cached fix', () => {
  test('does not ask when it is exactly a day old', () => {
    expect(checkTravel({ fix: { ...CACHED_FIX, captured_at: NOW.getTime() - DAY_MS } })).toBeNull();
  });

  test('asks when it is over a day old', () => {
    expect(checkTravel({ fix: { ...CACHED_FIX, captured_at: NOW.getTime() - DAY_MS - 1 } })).toEqual(
      NEEDS_CONFIRMATION,
    );
  });

  test("asks when the phone's zone has changed", () => {
    expect(checkTravel({ fix: CACHED_FIX, phoneTimeZone: 'Asia/Riyadh' })).toEqual(NEEDS_CONFIRMATION);
  });

  test.each([
    ['does not ask for a day', DAY_MS, null],
    ['asks again a day', DAY_MS + 1, NEEDS_CONFIRMATION],
  ])('%s after the user confirmed it', (_title, elapsedMs, expected) => {
    const confirmation = { confirmed_at: NOW.getTime() - elapsedMs, phone_tz: 'Asia/Riyadh' };
    const fix = { ...CACHED_FIX, captured_at: 0, confirmation };
    expect(checkTravel({ fix, phoneTimeZone: 'Asia/Riyadh' })).toEqual(expected);
  });
});

test.each([
  ['no fix', null],
  ['a live fix', { ...LIVE_FIX, captured_at: 0 }],
])('does not ask with no city and %s', (_title, fix) => {
  expect(checkTravel({ fix })).toBeNull();
});
