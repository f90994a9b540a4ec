import { POSITIONS } from '../../dev/fakes/deviceSimulator';
import { computeClockOffset, type LaunchOptions, type PhoneDriver } from '../support/PhoneDriver';
import { GRANTED, scrollToText, type Scenario } from './scenario';

const IN_LONDON: LaunchOptions = { ...GRANTED, position: POSITIONS.london, timeZone: 'Europe/London' };
const MAKKAH_CITY = { name: 'Makkah', name_ar: 'مكة المكرمة', lat: 21.4266, lng: 39.8256, tz: 'Asia/Riyadh' };
const ADJUSTED_SETTINGS = {
  prayer_offsets: { fajr: -2, dhuhr: 0, asr: 0, maghrib: 3, isha: 0 },
  hijri_offset: 1,
};

const openQibla = (phone: PhoneDriver) => phone.openTab('qibla');
const openPrayer = (phone: PhoneDriver) => phone.openTab('prayer');

async function openCompass(
  phone: PhoneDriver,
  status: 'accurate' | 'calibrating' | 'unavailable' = 'accurate',
) {
  await openQibla(phone);
  await phone.getText(phone.strings.compass.accuracy[status]).first().waitFor();
}

async function openFromPrayer(phone: PhoneDriver, buttonName: string) {
  await openPrayer(phone);
  await phone.tapButton(buttonName);
}

const openReminders = (phone: PhoneDriver) => openFromPrayer(phone, phone.strings.reminders.title);

export const PRAYER_SCENARIOS: Scenario[] = [
  {
    name: 'qibla',
    isMain: true,
    launch: { ...IN_LONDON, heading: { degrees: 85, isAccurate: true } },
    open: (phone) => openCompass(phone),
  },
  {
    name: 'qibla-aligned',
    launch: { ...IN_LONDON, heading: { degrees: 119, isAccurate: true } },
    open: (phone) => openCompass(phone),
  },
  {
    name: 'qibla-calibrating',
    launch: { ...IN_LONDON, heading: { degrees: 10, isAccurate: false } },
    open: (phone) => openCompass(phone, 'calibrating'),
  },
  {
    name: 'qibla-no-compass',
    launch: { ...IN_LONDON, heading: null },
    open: (phone) => openCompass(phone, 'unavailable'),
  },
  {
    name: 'qibla-uncertain',
    launch: { ...GRANTED, position: { ...POSITIONS.haramIndoors, accuracy_m: 30 } },
    open: (phone) => openCompass(phone),
  },
  { name: 'qibla-at-kaaba', launch: { ...GRANTED, position: POSITIONS.kaaba }, open: openQibla },
  { name: 'qibla-too-close', launch: { ...GRANTED, position: POSITIONS.haramIndoors }, open: openQibla },
  {
    name: 'qibla-needs-live-fix',
    launch: { locationPermission: 'denied', settings: { manual_location: MAKKAH_CITY } },
    open: openQibla,
  },
  { name: 'prayer', isMain: true, launch: GRANTED, open: openPrayer },
  {
    name: 'prayer-after-isha-in-ramadan',
    launch: { ...GRANTED, now: '2027-02-10T18:30:00Z' },
    open: openPrayer,
  },
  {
    name: 'prayer-another-day',
    launch: { ...GRANTED, settings: ADJUSTED_SETTINGS },
    open: (phone) => openFromPrayer(phone, phone.strings.prayer.next.day),
  },
  {
    name: 'prayer-city-in-another-zone',
    launch: { ...IN_LONDON, settings: { manual_location: MAKKAH_CITY } },
    open: openPrayer,
  },
  { name: 'prayer-regional-suggestion', launch: IN_LONDON, open: openPrayer },
  {
    name: 'prayer-estimated',
    launch: { ...IN_LONDON, now: '2027-06-21T12:00:00Z', settings: { method: 'MWL', clock24: true } },
    async open(phone) {
      await openPrayer(phone);
      await scrollToText(phone, phone.strings.prayer.estimatedTitle);
    },
  },
  {
    name: 'prayer-cached',
    launch: {
      ...GRANTED,
      position: POSITIONS.cairo,
      timeZone: 'Africa/Cairo',
      settings: { method: 'Egyptian' },
    },
    async open(phone) {
      await openPrayer(phone);
      await phone.page.getByRole('timer').waitFor();
      await phone.updateInBackground({
        position: null,
        timeZone: 'Asia/Riyadh',
        clockOffsetMs: computeClockOffset('2027-01-17T12:00:00Z'),
      });
    },
  },
  { name: 'prayer-denied', launch: { locationPermission: 'denied' }, open: openPrayer },
  { name: 'prayer-waiting', launch: { ...GRANTED, position: null }, open: openPrayer },
  {
    name: 'prayer-services-off',
    launch: { ...GRANTED, areLocationServicesEnabled: false },
    open: openPrayer,
  },
  {
    name: 'city-sheet',
    launch: GRANTED,
    open: (phone) => openFromPrayer(phone, phone.strings.settings.location),
  },
  {
    name: 'timetable',
    isMain: true,
    launch: GRANTED,
    open: (phone) => openFromPrayer(phone, phone.strings.timetable.title),
  },
  {
    name: 'adjustments',
    launch: { ...GRANTED, settings: ADJUSTED_SETTINGS },
    open: (phone) => openFromPrayer(phone, phone.strings.adjustments.change),
  },
  {
    name: 'reminders',
    launch: {
      ...GRANTED,
      notificationPermission: 'granted',
      settings: { reminder_prayers: ['fajr', 'maghrib'], reminder_lead_minutes: 10 },
    },
    open: openReminders,
  },
  {
    name: 'reminders-blocked',
    launch: { ...GRANTED, notificationPermission: 'blocked' },
    open: openReminders,
  },
  {
    name: 'reminders-rationale',
    launch: GRANTED,
    async open(phone) {
      await openReminders(phone);
      await phone.page.getByRole('switch').first().click();
    },
  },
];
