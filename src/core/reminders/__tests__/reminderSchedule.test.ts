import * as fc from 'fast-check';

import {
  countMinutes,
  formatTime,
  LONDON,
  MAKKAH,
  REYKJAVIK,
  UMM_AL_QURA,
} from '../../prayer/__tests__/fixtures';
import { PRAYER_NAMES } from '../../prayer/prayerTypes';
import { buildReminderSchedule } from '../reminderSchedule';

function buildSchedule(overrides = {}) {
  return buildReminderSchedule({
    location: MAKKAH,
    now: new Date('2027-01-15T12:00:00+03:00'),
    options: UMM_AL_QURA,
    enabledPrayers: PRAYER_NAMES,
    leadMinutes: 0,
    ...overrides,
  });
}

function listFirstTimes(overrides, count) {
  const { reminders } = buildSchedule(overrides);
  return reminders.slice(0, count).map(({ time }) => formatTime(time, overrides.location ?? MAKKAH));
}

test('schedules nothing when no prayer is enabled', () => {
  expect(buildSchedule({ enabledPrayers: [] })).toEqual({ reminders: [], expiryNotice: null });
});

test('schedules only the enabled prayers', () => {
  const { reminders } = buildSchedule({ enabledPrayers: ['fajr', 'asr'] });
  expect(new Set(reminders.map(({ prayer }) => prayer))).toEqual(new Set(['fajr', 'asr']));
});

test('delivers a reminder the lead time before its prayer', () => {
  expect(buildSchedule({ leadMinutes: 10 }).reminders[0]).toEqual({
    id: 'reminder-2027-01-15-dhuhr',
    date: '2027-01-15',
    prayer: 'dhuhr',
    isEstimated: false,
    prayerTime: new Date('2027-01-15T12:30:00+03:00'),
    time: new Date('2027-01-15T12:20:00+03:00'),
  });
});

test('skips a prayer whose lead time has already begun', () => {
  expect(buildSchedule({ leadMinutes: 30 }).reminders[0].prayer).toBe('asr');
});

test("starts with tomorrow's Fajr just before midnight", () => {
  expect(buildSchedule({ now: new Date('2027-01-15T23:59:00+03:00') }).reminders[0].id).toBe(
    'reminder-2027-01-16-fajr',
  );
});

test("includes yesterday's Isha when it falls after midnight", () => {
  const { reminders } = buildSchedule({ location: REYKJAVIK, now: new Date('2026-06-22T00:30:00Z') });
  expect(reminders[0].id).toBe('reminder-2026-06-21-isha');
});

test('follows the sun across a daylight saving change', () => {
  const times = listFirstTimes(
    { location: LONDON, now: new Date('2027-03-27T00:00:00Z'), enabledPrayers: ['dhuhr'] },
    2,
  );
  expect(times).toEqual(['12:06', '13:06']);
});

test('moves Isha later when Ramadan begins', () => {
  const times = listFirstTimes({ now: new Date('2027-02-07T09:00:00Z'), enabledPrayers: ['isha'] }, 2);
  expect(times).toEqual(['19:44', '20:15']);
});

test('gives the same id a new time after a change of city', () => {
  const [makkahReminder] = buildSchedule().reminders;
  const [londonReminder] = buildSchedule({ location: LONDON }).reminders;
  expect(londonReminder.id).toBe(makkahReminder.id);
  expect(londonReminder.time).not.toEqual(makkahReminder.time);
});

test('gives the expiry notice in the afternoon before the last day of reminders', () => {
  const { reminders, expiryNotice } = buildSchedule();
  expect(reminders[62].date).toBe('2027-01-27');
  expect(expiryNotice.time).toEqual(new Date('2027-01-26T13:34:00+03:00'));
});

test.each([-1, 121, NaN])('rejects a lead time of %d minutes', (leadMinutes) => {
  expect(() => buildSchedule({ leadMinutes })).toThrow('leadMinutes');
});

test("fills iOS's 64 notifications with unique ids and future times", () => {
  const inputArbitrary = fc.record({
    location: fc.constantFrom(MAKKAH, LONDON, REYKJAVIK),
    now: fc.date({ min: new Date('2026-01-01'), max: new Date('2030-01-01'), noInvalidDate: true }),
    enabledPrayers: fc.array(fc.constantFrom(...PRAYER_NAMES), { minLength: 1 }),
    leadMinutes: fc.integer({ min: 0, max: 120 }),
  });
  fc.assert(
    fc.property(inputArbitrary, (input) => {
      const { reminders, expiryNotice } = buildSchedule(input);
      const notifications = [...reminders, expiryNotice];
      expect(new Set(notifications.map(({ id }) => id)).size).toBe(64);
      expect(Math.min(...notifications.map(({ time }) => countMinutes(input.now, time)))).toBeGreaterThan(0);
    }),
    { seed: 1, numRuns: 50 },
  );
});
