import { tzOffset } from '@date-fns/tz';

import { addDays } from './calendarDate';
import { DAY_MS, MINUTE_MS } from './duration';
import { findTimeZoneAlias } from './timeZoneAliases';

export interface ClockTime {
  /** 0 to 23. */
  hour: number;
  minute: number;
}

/** Returns NaN when the platform rejects both `timeZone` and its alias. */
function lookUpOffsetMinutes(instant: Date, timeZone: string): number {
  const offsetMinutes = tzOffset(timeZone, instant);
  const alias = Number.isNaN(offsetMinutes) ? findTimeZoneAlias(timeZone) : undefined;
  return alias === undefined ? offsetMinutes : tzOffset(alias, instant);
}

export function isSupportedTimeZone(timeZone: string): boolean {
  return Number.isFinite(lookUpOffsetMinutes(new Date(0), timeZone));
}

/** Returns the minutes ahead of UTC: 180 for Asia/Riyadh. */
export function getZoneOffsetMinutes(instant: Date, timeZone: string): number {
  const offsetMinutes = lookUpOffsetMinutes(instant, timeZone);
  if (!Number.isFinite(offsetMinutes)) {
    throw new RangeError(`No UTC offset for timeZone "${timeZone}" at instant ${instant.getTime()}`);
  }
  return offsetMinutes;
}

/** Returns a Date whose UTC fields equal the local fields of `instant` in `timeZone`. */
function shiftToZone(instant: Date, timeZone: string): Date {
  return new Date(instant.getTime() + getZoneOffsetMinutes(instant, timeZone) * MINUTE_MS);
}

/** Returns 'YYYY-MM-DD'. */
export function getDateInZone(instant: Date, timeZone: string): string {
  return shiftToZone(instant, timeZone).toISOString().slice(0, 10);
}

export function getClockTimeInZone(instant: Date, timeZone: string): ClockTime {
  const shiftedInstant = shiftToZone(instant, timeZone);
  return { hour: shiftedInstant.getUTCHours(), minute: shiftedInstant.getUTCMinutes() };
}

/** Returns the first instant of the next date, which is 01:00 where daylight saving skips midnight. */
export function findNextMidnight(instant: Date, timeZone: string): Date {
  const date = getDateInZone(instant, timeZone);
  const utcMidnightMs = Date.parse(addDays(date, 1));
  // The offset can change around midnight, so try the offsets before and after it.
  const candidatesMs = [utcMidnightMs - DAY_MS, utcMidnightMs + DAY_MS]
    .map((probeMs) => utcMidnightMs - getZoneOffsetMinutes(new Date(probeMs), timeZone) * MINUTE_MS)
    .filter((candidateMs) => getDateInZone(new Date(candidateMs), timeZone) > date);
  return new Date(Math.min(...candidatesMs));
}
