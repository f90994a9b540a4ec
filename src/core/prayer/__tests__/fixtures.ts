import { getClockTimeInZone } from '../../time/timeZone';
import { TIME_NAMES } from '../prayerTypes';

/** The point for which the official Umm al-Qura table is computed. */
export const MAKKAH = { lat: 21.426666, lng: 39.831666, tz: 'Asia/Riyadh' };
export const LONDON = { lat: 51.5074, lng: -0.1278, tz: 'Europe/London' };
export const REYKJAVIK = { lat: 64.1466, lng: -21.9426, tz: 'Atlantic/Reykjavik' };

export const UMM_AL_QURA = { method: 'UmmAlQura', asr: 'standard' };
export const MWL = { method: 'MWL', asr: 'standard' };

export function formatTime(instant, location) {
  const { hour, minute } = getClockTimeInZone(instant, location.tz);
  return [hour, minute].map((value) => String(value).padStart(2, '0')).join(':');
}

export function countMinutes(from, to) {
  return (to - from) / 60_000;
}

export function isOrdered(day) {
  return TIME_NAMES.slice(1).every((name, index) => day[TIME_NAMES[index]] < day[name]);
}
