import * as fc from 'fast-check';

import { addDays } from '../../time/calendarDate';
import { getDateInZone } from '../../time/timeZone';
import { computePrayerDay, findNextPrayer } from '../prayerTimes';
import { ASR_RULES, CALCULATION_METHODS, TIME_NAMES } from '../prayerTypes';
import { countMinutes, isOrdered, LONDON, MWL, REYKJAVIK, UMM_AL_QURA } from './fixtures';

const OSLO = { lat: 59.9139, lng: 10.7522, tz: 'Europe/Oslo' };
const TROMSO = { lat: 69.6492, lng: 18.9553, tz: 'Europe/Oslo' };
const OULU = { lat: 65.0124, lng: 25.4682, tz: 'Europe/Helsinki' };

describe('one-seventh of the night', () => {
  test('labels an undefined Fajr and Isha', () => {
    expect(computePrayerDay(LONDON, '2026-06-21', MWL).estimates).toEqual({
      fajr: 'one_seventh',
      isha: 'one_seventh',
    });
  });

  test('puts an undefined Fajr and Isha a seventh of the night from sunrise and sunset', () => {
    // The night lasts 441 minutes, from 21:22 to 04:43.
    const { fajr, sunrise, maghrib, isha } = computePrayerDay(LONDON, '2026-06-21', MWL);
    expect([countMinutes(fajr, sunrise), countMinutes(maghrib, isha)]).toEqual([63, 63]);
  });

  test('leaves a defined time alone, however short the night', () => {
    expect(computePrayerDay(LONDON, '2026-05-15', MWL).estimates).toEqual({});
  });

  test('replaces an Isha that adhan puts before Maghrib', () => {
    const day = computePrayerDay(OSLO, '2027-08-20', { method: 'Egyptian', asr: 'standard' });
    expect(day.estimates.isha).toBe('one_seventh');
  });

  test('replaces a Ramadan Isha that would follow the next Fajr', () => {
    const day = computePrayerDay({ ...REYKJAVIK, lat: 65 }, '2048-06-21', UMM_AL_QURA);
    expect(day).toMatchObject({ estimates: { isha: 'one_seventh' }, hasRamadanIsha: false });
  });
});

describe('beyond 65°', () => {
  test.each(['2027-06-21', '2027-12-21'])('uses the times at 65° on %s, which has no sunrise', (date) => {
    expect(computePrayerDay(TROMSO, date, MWL)).toEqual({
      ...computePrayerDay({ ...TROMSO, lat: 65 }, date, MWL),
      estimates: Object.fromEntries(TIME_NAMES.map((name) => [name, 'latitude_65'])),
    });
  });

  test('uses the times at 65° when Isha is within 30 minutes of the next Fajr', () => {
    expect(computePrayerDay(OULU, '2027-06-21', UMM_AL_QURA).estimates.isha).toBe('latitude_65');
  });

  test('keeps the local times on an ordinary day', () => {
    expect(computePrayerDay(TROMSO, '2027-03-01', MWL).estimates).toEqual({});
  });
});

describe('from 80° S to 81° N', () => {
  const RUN_OPTIONS = { seed: 1, numRuns: 1000 };

  // fc.double favours values near zero, so the coordinates are drawn as integers.
  const locationArbitrary = fc
    .tuple(fc.integer({ min: -8000, max: 8100 }), fc.integer({ min: -18000, max: 18000 }))
    .map(([latHundredths, lngHundredths]) => {
      const offsetHours = Math.round(lngHundredths / 1500);
      const tz = `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
      return { lat: latHundredths / 100, lng: lngHundredths / 100, tz };
    });
  const nowArbitrary = fc.noBias(
    fc.date({ min: new Date('2020-01-01'), max: new Date('2060-01-01'), noInvalidDate: true }),
  );
  const optionsArbitrary = fc.record({
    method: fc.constantFrom(...CALCULATION_METHODS),
    asr: fc.constantFrom(...ASR_RULES),
  });

  function assertProperty(predicate) {
    fc.assert(fc.property(locationArbitrary, nowArbitrary, optionsArbitrary, predicate), RUN_OPTIONS);
  }

  test('gives six valid, ordered times with Dhuhr on the requested date', () => {
    assertProperty((location, now, options) => {
      const date = getDateInZone(now, location.tz);
      const day = computePrayerDay(location, date, options);
      expect(isOrdered(day)).toBe(true);
      expect(getDateInZone(day.dhuhr, location.tz)).toBe(date);
    });
  });

  test('puts Isha before the next Fajr', () => {
    assertProperty((location, now, options) => {
      const date = getDateInZone(now, location.tz);
      const { isha } = computePrayerDay(location, date, options);
      const { fajr } = computePrayerDay(location, addDays(date, 1), options);
      expect(countMinutes(isha, fajr)).toBeGreaterThan(0);
    });
  });

  test('finds a next prayer within the coming 24 hours', () => {
    assertProperty((location, now, options) => {
      const remainingMinutes = countMinutes(now, findNextPrayer(location, now, options).time);
      expect(remainingMinutes).toBeGreaterThan(0);
      expect(remainingMinutes).toBeLessThan(24 * 60);
    });
  });
});
