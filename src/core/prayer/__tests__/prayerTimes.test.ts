import { listMonthDates } from '../../time/calendarDate';
import { computePrayerDay, findNextPrayer } from '../prayerTimes';
import { PRAYER_NAMES, TIME_NAMES } from '../prayerTypes';
import { computeSolarTimes } from '../solarTimes';
import { countMinutes, formatTime, LONDON, MAKKAH, MWL, REYKJAVIK, UMM_AL_QURA } from './fixtures';

const MADINAH = { lat: 24.54, lng: 39.63, tz: 'Asia/Riyadh' };
const ISTANBUL = { lat: 41.012, lng: 28.974, tz: 'Europe/Istanbul' };
const DEARBORN = { lat: 42.32, lng: -83.18, tz: 'America/Detroit' };
const KIRITIMATI = { lat: 1.8721, lng: -157.4278, tz: 'Pacific/Kiritimati' };

function measureErrorMinutes(instant, location, expectedTime) {
  const [actual, expected] = [formatTime(instant, location), expectedTime].map(
    (time) => new Date(`2000-01-01T${time}Z`),
  );
  return Math.abs(countMinutes(expected, actual));
}

describe('published times', () => {
  // The official Umm al-Qura table (KACST).
  test.each([
    ['Makkah', '2027-01-15', MAKKAH, '05:41 07:00 12:30 15:38 18:00 19:30'],
    ['Makkah', '2027-02-08', MAKKAH, '05:38 06:55 12:35 15:50 18:15 20:15'],
    ['Makkah', '2027-06-15', MAKKAH, '04:11 05:38 12:22 15:41 19:05 20:35'],
    ['Makkah', '2027-10-15', MAKKAH, '05:01 06:16 12:07 15:28 17:57 19:27'],
    ['Madinah', '2027-02-20', MADINAH, '05:33 06:51 12:36 15:53 18:19 20:19'],
    ['Madinah', '2027-12-21', MADINAH, '05:38 07:00 12:20 15:19 17:38 19:08'],
  ])('is within a minute of the official table in %s on %s', (_, date, location, expectedTimes) => {
    const day = computePrayerDay(location, date, UMM_AL_QURA);
    const errors = expectedTimes
      .split(' ')
      .map((time, index) => measureErrorMinutes(day[TIME_NAMES[index]], location, time));
    expect(Math.max(...errors)).toBeLessThanOrEqual(1);
  });

  test.each([
    ['2027-02-07', '18:14 19:44'],
    ['2027-02-08', '18:15 20:15'],
    ['2027-03-08', '18:28 20:28'],
    ['2027-03-09', '18:28 19:58'],
  ])('gives the official minute of Maghrib and Isha in Makkah on %s', (date, expectedTimes) => {
    const { maghrib, isha } = computePrayerDay(MAKKAH, date, UMM_AL_QURA);
    expect([maghrib, isha].map((time) => formatTime(time, MAKKAH)).join(' ')).toBe(expectedTimes);
  });

  // Diyanet's table.
  test.each([
    ['fajr', '03:24'],
    ['isha', '22:38'],
  ])('keeps the defined %s of a short night in Istanbul', (name, expectedTime) => {
    const day = computePrayerDay(ISTANBUL, '2026-06-21', MWL);
    expect(measureErrorMinutes(day[name], ISTANBUL, expectedTime)).toBeLessThanOrEqual(2);
  });

  // The Aladhan API.
  test('agrees with an independent ISNA Fajr in Dearborn', () => {
    const { fajr } = computePrayerDay(DEARBORN, '2026-06-21', { method: 'ISNA', asr: 'standard' });
    expect(measureErrorMinutes(fajr, DEARBORN, '04:11')).toBeLessThanOrEqual(1);
  });

  // The solar transit by JPL's ephemeris.
  test('gives the requested date in a zone across the date line', () => {
    const { dhuhr } = computePrayerDay(KIRITIMATI, '2026-06-22', UMM_AL_QURA);
    expect(Math.abs(countMinutes(new Date('2026-06-21T22:31:37Z'), dhuhr))).toBeLessThanOrEqual(1);
  });
});

describe('rounding', () => {
  function listRoundingMinutes(options, name) {
    return listMonthDates('2027-01-01').map((date) =>
      countMinutes(
        computeSolarTimes(MAKKAH, date, options)[name],
        computePrayerDay(MAKKAH, date, options)[name],
      ),
    );
  }

  test.each(PRAYER_NAMES)('rounds %s up for Umm al-Qura', (name) => {
    expect(Math.min(...listRoundingMinutes(UMM_AL_QURA, name))).toBeGreaterThan(0);
  });

  test('rounds sunrise down for Umm al-Qura', () => {
    expect(Math.max(...listRoundingMinutes(UMM_AL_QURA, 'sunrise'))).toBeLessThanOrEqual(0);
  });

  test('rounds to the nearest minute for other methods', () => {
    expect(Math.max(...listRoundingMinutes(MWL, 'maghrib').map(Math.abs))).toBeLessThanOrEqual(0.5);
  });
});

describe('options', () => {
  test('puts the Hanafi Asr later', () => {
    const standardDay = computePrayerDay(MAKKAH, '2027-01-15', UMM_AL_QURA);
    const hanafiDay = computePrayerDay(MAKKAH, '2027-01-15', { ...UMM_AL_QURA, asr: 'hanafi' });
    expect(countMinutes(standardDay.asr, hanafiDay.asr)).toBeGreaterThan(30);
  });

  test.each([
    [true, '2027-02-08', UMM_AL_QURA],
    [false, '2027-02-07', UMM_AL_QURA],
    [false, '2027-02-08', MWL],
    [false, '2027-02-08', { ...UMM_AL_QURA, hijri_offset: -1 }],
    [true, '2027-03-09', { ...UMM_AL_QURA, hijri_offset: -1 }],
  ])('reports the Ramadan Isha as %s on %s with %j', (expected, date, options) => {
    expect(computePrayerDay(MAKKAH, date, options).hasRamadanIsha).toBe(expected);
  });

  test('moves each prayer by its own offset only', () => {
    const prayer_offsets = { fajr: -2, dhuhr: 5, asr: 0, maghrib: 3, isha: 0 };
    const day = computePrayerDay(MAKKAH, '2027-01-15', UMM_AL_QURA);
    const offsetDay = computePrayerDay(MAKKAH, '2027-01-15', { ...UMM_AL_QURA, prayer_offsets });
    expect(TIME_NAMES.map((name) => countMinutes(day[name], offsetDay[name]))).toEqual([-2, 0, 5, 0, 3, 0]);
  });

  test('rejects a latitude out of range', () => {
    expect(() => computePrayerDay({ ...LONDON, lat: 91 }, '2027-01-15', MWL)).toThrow('lat');
  });
});

describe('findNextPrayer', () => {
  test("returns tomorrow's Fajr after Isha", () => {
    expect(findNextPrayer(MAKKAH, new Date('2027-01-15T19:00:00Z'), UMM_AL_QURA)).toEqual({
      name: 'fajr',
      time: computePrayerDay(MAKKAH, '2027-01-16', UMM_AL_QURA).fajr,
    });
  });

  test('skips sunrise', () => {
    expect(findNextPrayer(MAKKAH, new Date('2027-01-15T03:00:00Z'), UMM_AL_QURA).name).toBe('dhuhr');
  });

  test("moves on at the instant of a prayer's time", () => {
    const { asr } = computePrayerDay(MAKKAH, '2027-01-15', UMM_AL_QURA);
    expect(findNextPrayer(MAKKAH, asr, UMM_AL_QURA).name).toBe('maghrib');
  });

  test("returns yesterday's Isha when it falls after midnight", () => {
    expect(findNextPrayer(REYKJAVIK, new Date('2026-06-22T00:30:00Z'), UMM_AL_QURA)).toEqual({
      name: 'isha',
      time: computePrayerDay(REYKJAVIK, '2026-06-21', UMM_AL_QURA).isha,
    });
  });
});
