import { createTestLocalization } from '../../../__tests__/support/localization';
import { KAABA_COORDINATES } from '../../../core/geo/coordinates';
import type { ActiveLocation } from '../../../core/location/activeLocation';
import { buildReminderNotifications } from '../reminderNotifications';

const english = createTestLocalization('en');
const arabic = createTestLocalization('ar');

const MAKKAH: ActiveLocation = {
  ...KAABA_COORDINATES,
  tz: 'Asia/Riyadh',
  source: 'manual',
  city: { name_en: 'Makkah', name_ar: 'مكة المكرمة', tz: 'Asia/Riyadh' },
  isNamedByCity: true,
};

/** Maghrib is at 18:15 on this date. */
const INPUT = {
  location: MAKKAH,
  now: new Date('2027-02-08T12:00:00+03:00'),
  options: { method: 'UmmAlQura', asr: 'standard' },
  enabledPrayers: ['maghrib'],
  leadMinutes: 0,
} as const;

it('names the prayer, its time and the city', () => {
  expect(buildReminderNotifications(INPUT, english)[0]).toMatchObject({
    time: new Date('2027-02-08T18:15:00+03:00'),
    title: 'It’s time for Maghrib',
    body: '6:15 pm · Makkah',
  });
});

it('states the lead time in the title and the prayer’s own time in the body', () => {
  expect(buildReminderNotifications({ ...INPUT, leadMinutes: 10 }, english)[0]).toMatchObject({
    time: new Date('2027-02-08T18:05:00+03:00'),
    title: 'Maghrib in 10 minutes',
    body: '6:15 pm · Makkah',
  });
});

it('uses Arabic names, digits and plural forms', () => {
  expect(buildReminderNotifications({ ...INPUT, leadMinutes: 10 }, arabic)[0]).toMatchObject({
    title: 'المغرب بعد ١٠ دقائق',
    body: '٦:١٥ م، مكة المكرمة',
  });
});

it('follows the 24-hour setting', () => {
  const localization = createTestLocalization('en', { clock24: true });

  expect(buildReminderNotifications(INPUT, localization)[0].body).toBe('18:15 · Makkah');
});

it('does not name a city that is far from the fix', () => {
  const location = { ...MAKKAH, isNamedByCity: false };

  expect(buildReminderNotifications({ ...INPUT, location }, english)[0].body).toBe('6:15 pm · Your location');
});

it('includes a notice that the reminders are about to end', () => {
  expect(buildReminderNotifications(INPUT, english).at(-1)).toMatchObject({
    title: 'Your prayer reminders are about to end',
    body: 'Open the app to keep them coming.',
  });
});

it('is empty when no prayer is enabled', () => {
  expect(buildReminderNotifications({ ...INPUT, enabledPrayers: [] }, english)).toEqual([]);
});
