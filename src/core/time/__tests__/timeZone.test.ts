import * as fc from 'fast-check';

import { getClockTimeInZone, getDateInZone, getZoneOffsetMinutes, isSupportedTimeZone } from '../timeZone';

const INSTANT = new Date('2027-01-15T21:30:00Z');

function rejectTimeZone(rejectedTimeZone) {
  const { DateTimeFormat } = Intl;
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options.timeZone === rejectedTimeZone) {
      throw new RangeError('Incorrect timeZone information provided');
    }
    return new DateTimeFormat(locale, options);
  });
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['Asia/Riyadh', 180],
  ['America/St_Johns', -210],
  ['Pacific/Kiritimati', 840],
  ['UTC', 0],
])('gives %s an offset of %i minutes', (timeZone, expected) => {
  expect(getZoneOffsetMinutes(INSTANT, timeZone)).toBeCloseTo(expected);
});

test('uses the former name of a zone whose current name the platform rejects', () => {
  rejectTimeZone('Asia/Kolkata');
  expect(getZoneOffsetMinutes(INSTANT, 'Asia/Kolkata')).toBe(330);
});

test('uses the current name of a zone whose former name the platform rejects', () => {
  rejectTimeZone('Asia/Katmandu');
  expect(getZoneOffsetMinutes(INSTANT, 'Asia/Katmandu')).toBe(345);
});

test('names an unknown zone in its error', () => {
  expect(() => getZoneOffsetMinutes(INSTANT, 'Mars/Olympus')).toThrow('"Mars/Olympus"');
});

test.each([
  ['Europe/Kyiv', true],
  ['Mars/Olympus', false],
  ['', false],
  ['constructor', false],
])('reports support for "%s" as %s', (timeZone, expected) => {
  expect(isSupportedTimeZone(timeZone)).toBe(expected);
});

test('gives the date in the zone, which can be ahead of UTC', () => {
  expect(getDateInZone(INSTANT, 'Asia/Riyadh')).toBe('2027-01-16');
});

test('gives hour 0 just after midnight', () => {
  expect(getClockTimeInZone(INSTANT, 'Asia/Riyadh')).toEqual({ hour: 0, minute: 30 });
});

test('gives the clock time that the platform formats for the zone', () => {
  fc.assert(
    fc.property(
      fc.date({ min: new Date('2025-01-01'), max: new Date('2035-01-01'), noInvalidDate: true }),
      fc.constantFrom('America/Santiago', 'Asia/Beirut', 'Australia/Lord_Howe', 'Pacific/Apia'),
      (instant, timeZone) => {
        const [hour, minute] = instant.toLocaleTimeString('en-GB', { timeZone }).split(':').map(Number);
        expect(getClockTimeInZone(instant, timeZone)).toEqual({ hour, minute });
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});
