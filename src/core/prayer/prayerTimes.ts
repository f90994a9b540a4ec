import { coordinatesSchema, type ZonedCoordinates } from '../geo/coordinates';
import { addDays, countDaysBetween } from '../time/calendarDate';
import { MINUTE_MS } from '../time/duration';
import { isInRamadan } from '../time/hijriDate';
import { getDateInZone } from '../time/timeZone';
import { resolveDay, type Estimates } from './highLatitude';
import {
  PRAYER_NAMES,
  type CalculationMethod,
  type PrayerName,
  type PrayerOptions,
  type TimeName,
} from './prayerTypes';
import { computeSolarTimes } from './solarTimes';

export interface PrayerDay extends Record<TimeName, Date> {
  /** 'YYYY-MM-DD' in the location's zone. Dhuhr falls on it; Isha can fall after its midnight. */
  date: string;
  /** The reason for each estimated time. Empty on an ordinary day. */
  estimates: Estimates;
  /** True when Isha is 120 minutes after Maghrib, by Umm al-Qura's rule for Ramadan. */
  hasRamadanIsha: boolean;
}

export interface NextPrayer {
  name: PrayerName;
  time: Date;
  /** Present only for an estimated time. */
  isEstimated?: boolean;
}

const RAMADAN_ISHA_INTERVAL_MS = 120 * MINUTE_MS;

/** The solar date differs from `date` in a zone across the date line from its longitude, as in Apia. */
function findSolarDate(location: ZonedCoordinates, date: string, options: PrayerOptions): string {
  const dhuhr = new Date(computeSolarTimes(location, date, options).dhuhr);
  return addDays(date, countDaysBetween(getDateInZone(dhuhr, location.tz), date));
}

function roundToMinute(timeMs: number, name: TimeName, method: CalculationMethod): number {
  const minutes = timeMs / MINUTE_MS;
  if (method !== 'UmmAlQura') {
    return Math.round(minutes) * MINUTE_MS;
  }
  // adhan drops fractions of a second, so a time of exactly :00 is past the minute and rounds up too.
  return (Math.floor(minutes) + (name === 'sunrise' ? 0 : 1)) * MINUTE_MS;
}

/** `date` is 'YYYY-MM-DD' in `location.tz`. Throws on invalid coordinates, date or time zone. */
export function computePrayerDay(
  location: ZonedCoordinates,
  date: string,
  options: PrayerOptions,
): PrayerDay {
  const coordinates = coordinatesSchema.parse(location);
  const solarDate = findSolarDate(location, date, options);
  const usesRamadanInterval = options.method === 'UmmAlQura' && isInRamadan(date, options.hijri_offset);

  const { times, estimates } = resolveDay(coordinates, (observer, dayOffset) => {
    const solarTimes = computeSolarTimes(observer, addDays(solarDate, dayOffset), options);
    return usesRamadanInterval
      ? { ...solarTimes, isha: solarTimes.maghrib + RAMADAN_ISHA_INTERVAL_MS }
      : solarTimes;
  });

  function getTime(name: TimeName): Date {
    const offsetMinutes = name === 'sunrise' ? 0 : (options.prayer_offsets?.[name] ?? 0);
    return new Date(roundToMinute(times[name], name, options.method) + offsetMinutes * MINUTE_MS);
  }

  return {
    date,
    fajr: getTime('fajr'),
    sunrise: getTime('sunrise'),
    dhuhr: getTime('dhuhr'),
    asr: getTime('asr'),
    maghrib: getTime('maghrib'),
    isha: getTime('isha'),
    estimates,
    hasRamadanIsha: usesRamadanInterval && times.isha - times.maghrib === RAMADAN_ISHA_INTERVAL_MS,
  };
}

/** Returns the earliest prayer strictly after `now`. Yesterday counts, since Isha can fall after midnight. */
export function findNextPrayer(location: ZonedCoordinates, now: Date, options: PrayerOptions): NextPrayer {
  const today = getDateInZone(now, location.tz);
  return [-1, 0, 1]
    .map((dayOffset) => computePrayerDay(location, addDays(today, dayOffset), options))
    .flatMap((day) =>
      PRAYER_NAMES.map((name) => ({
        name,
        time: day[name],
        ...(day.estimates[name] && { isEstimated: true }),
      })),
    )
    .filter((prayer) => prayer.time > now)
    .reduce((earliest, prayer) => (prayer.time < earliest.time ? prayer : earliest));
}
