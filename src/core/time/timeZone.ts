import { IANAZone } from 'luxon';

import { MINUTE_MS } from './duration';
import { findTimeZoneAlias } from './timeZoneAliases';

export interface ClockTime {
  /** 0 to 23. */
  hour: number;
  minute: number;
}

/** Returns NaN when the platform rejects both `timeZone` and its alias. */
function lookUpOffsetMinutes(instant: Date, timeZone: string): number {
  const offsetMinutes = IANAZone.create(timeZone).offset(instant.getTime());
  const alias = Number.isNaN(offsetMinutes) ? findTimeZoneAlias(timeZone) : undefined;
  return alias === undefined ? offsetMinutes : IANAZone.create(alias).offset(instant.getTime());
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
