import type { ZonedCoordinates } from '../geo/coordinates';
import { computePrayerDay } from '../prayer/prayerTimes';
import { PRAYER_NAMES, type PrayerName, type PrayerOptions } from '../prayer/prayerTypes';
import { addDays } from '../time/calendarDate';
import { HOUR_MS, MINUTE_MS } from '../time/duration';
import { getDateInZone } from '../time/timeZone';

export interface ReminderScheduleInput {
  location: ZonedCoordinates;
  now: Date;
  options: PrayerOptions;
  enabledPrayers: readonly PrayerName[];
  leadMinutes: number;
}

export interface Reminder {
  /** Depends only on `date` and `prayer`. */
  id: string;
  /** When the notification is delivered. */
  time: Date;
  /** The PrayerDay's date. */
  date: string;
  prayer: PrayerName;
  prayerTime: Date;
  isEstimated: boolean;
}

export interface ReminderSchedule {
  /** In order of delivery. */
  reminders: Reminder[];
  /** Asks the user to open the app before the reminders end. Null when there are none. */
  expiryNotice: { id: string; time: Date } | null;
}

const IOS_PENDING_NOTIFICATION_LIMIT = 64;
const MAX_REMINDER_COUNT = IOS_PENDING_NOTIFICATION_LIMIT - 1;
const MAX_LEAD_MINUTES = 120;
/** Yesterday, today and tomorrow can each hold reminders that are already past. */
const PARTIAL_DAY_COUNT = 3;

function listReminders({
  location,
  now,
  options,
  enabledPrayers,
  leadMinutes,
}: ReminderScheduleInput): Reminder[] {
  const prayers = PRAYER_NAMES.filter((prayer) => enabledPrayers.includes(prayer));
  if (prayers.length === 0) {
    return [];
  }
  // Yesterday's Isha can fall after midnight.
  const firstDate = addDays(getDateInZone(now, location.tz), -1);
  const dayCount = Math.ceil(MAX_REMINDER_COUNT / prayers.length) + PARTIAL_DAY_COUNT;
  return Array.from({ length: dayCount }, (_, index) =>
    computePrayerDay(location, addDays(firstDate, index), options),
  )
    .flatMap((day) =>
      prayers.map((prayer) => ({
        id: `reminder-${day.date}-${prayer}`,
        time: new Date(day[prayer].getTime() - leadMinutes * MINUTE_MS),
        date: day.date,
        prayer,
        prayerTime: day[prayer],
        isEstimated: prayer in day.estimates,
      })),
    )
    .filter((reminder) => reminder.time > now)
    .sort((first, second) => first.time.getTime() - second.time.getTime())
    .slice(0, MAX_REMINDER_COUNT);
}

/** Returns as many future reminders as iOS keeps, less one for the expiry notice. */
export function buildReminderSchedule(input: ReminderScheduleInput): ReminderSchedule {
  if (!(input.leadMinutes >= 0 && input.leadMinutes <= MAX_LEAD_MINUTES)) {
    throw new RangeError(`leadMinutes must be from 0 to ${MAX_LEAD_MINUTES}, received ${input.leadMinutes}`);
  }
  const reminders = listReminders(input);
  const lastReminder = reminders[reminders.length - 1];
  if (!lastReminder) {
    return { reminders, expiryNotice: null };
  }
  // An hour after Dhuhr is in daytime everywhere, so the notice wakes nobody.
  const { dhuhr } = computePrayerDay(input.location, addDays(lastReminder.date, -1), input.options);
  return { reminders, expiryNotice: { id: 'reminder-expiry', time: new Date(dhuhr.getTime() + HOUR_MS) } };
}
