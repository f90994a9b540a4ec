import type { Coordinates } from '../geo/coordinates';
import { MINUTE_MS } from '../time/duration';
import { TIME_NAMES, type TimeName } from './prayerTypes';
import type { DayTimes } from './solarTimes';

/** `one_seventh`: a seventh of the night from sunrise or sunset. `latitude_65`: computed at 65°. */
export type EstimateReason = 'one_seventh' | 'latitude_65';
export type Estimates = Partial<Record<TimeName, EstimateReason>>;

/** Returns the unrounded times at `coordinates`, `dayOffset` days after the day being resolved. */
export type DayTimesSource = (coordinates: Coordinates, dayOffset: number) => DayTimes;

interface ResolvedDay {
  times: DayTimes;
  estimates: Estimates;
}

const REFERENCE_LATITUDE = 65;
const MIN_ISHA_TO_FAJR_MS = 30 * MINUTE_MS;
const REFERENCE_LATITUDE_ESTIMATES: Estimates = Object.fromEntries(
  TIME_NAMES.map((name) => [name, 'latitude_65']),
);

/** True when `laterMs` stays after `earlierMs` once both are rounded to a minute. False for NaN. */
function isOrderedPair(earlierMs: number, laterMs: number): boolean {
  return laterMs - earlierMs >= MINUTE_MS;
}

function isOrderedDay(times: DayTimes): boolean {
  return (
    isOrderedPair(times.fajr, times.sunrise) &&
    isOrderedPair(times.sunrise, times.dhuhr) &&
    isOrderedPair(times.dhuhr, times.asr) &&
    isOrderedPair(times.asr, times.maghrib) &&
    isOrderedPair(times.maghrib, times.isha)
  );
}

function hasDefinedFajr(times: DayTimes): boolean {
  return isOrderedPair(times.fajr, times.sunrise);
}

function computeNightSeventhMs(today: DayTimes, tomorrow: DayTimes): number {
  return (tomorrow.sunrise - today.maghrib) / 7;
}

function resolveFajr(times: DayTimes, nightSeventhMs: number): number {
  return hasDefinedFajr(times) ? times.fajr : times.sunrise - nightSeventhMs;
}

function computeNextFajr(today: DayTimes, tomorrow: DayTimes): number {
  return resolveFajr(tomorrow, computeNightSeventhMs(today, tomorrow));
}

/** Replaces an undefined Fajr, and an Isha that is undefined or not before `ishaLimitMs`. */
function applySeventhRule(today: DayTimes, tomorrow: DayTimes, ishaLimitMs: number): ResolvedDay {
  const nightSeventhMs = computeNightSeventhMs(today, tomorrow);
  const hasDefinedIsha = isOrderedPair(today.maghrib, today.isha) && isOrderedPair(today.isha, ishaLimitMs);
  return {
    times: {
      ...today,
      fajr: resolveFajr(today, nightSeventhMs),
      isha: hasDefinedIsha ? today.isha : today.maghrib + nightSeventhMs,
    },
    estimates: {
      ...(!hasDefinedFajr(today) && { fajr: 'one_seventh' }),
      ...(!hasDefinedIsha && { isha: 'one_seventh' }),
    },
  };
}

/** Returns six valid, ordered times at any latitude, with the reason for each one that is estimated. */
export function resolveDay(coordinates: Coordinates, computeTimes: DayTimesSource): ResolvedDay {
  const today = computeTimes(coordinates, 0);
  const tomorrow = computeTimes(coordinates, 1);
  const nextFajrMs = computeNextFajr(today, tomorrow);
  if (Math.abs(coordinates.lat) <= REFERENCE_LATITUDE) {
    return applySeventhRule(today, tomorrow, nextFajrMs);
  }

  const day = applySeventhRule(today, tomorrow, Infinity);
  if (isOrderedDay(day.times) && nextFajrMs - day.times.isha > MIN_ISHA_TO_FAJR_MS) {
    return day;
  }
  const referenceCoordinates = { lat: Math.sign(coordinates.lat) * REFERENCE_LATITUDE, lng: coordinates.lng };
  return {
    times: resolveDay(referenceCoordinates, computeTimes).times,
    estimates: REFERENCE_LATITUDE_ESTIMATES,
  };
}
