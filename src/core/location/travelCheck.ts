import { computeDistanceMeters } from '../geo/greatCircle';
import type { ManualLocation } from '../settings/settings';
import { DAY_MS } from '../time/duration';
import type { PhoneFix } from './phoneFix';

const MAX_CITY_DISTANCE_M = 100_000;
const MAX_CACHED_FIX_AGE_MS = DAY_MS;

/** A reason to doubt that the user is at the location that drives Prayer and Qibla. */
export type TravelCheck = { kind: 'far_from_city'; distanceMeters: number } | { kind: 'needs_confirmation' };

interface TravelCheckInput {
  manualLocation: ManualLocation | null;
  fix: PhoneFix | null;
  phoneTimeZone: string;
  now: Date;
}

export function detectTravel({
  manualLocation,
  fix,
  phoneTimeZone,
  now,
}: TravelCheckInput): TravelCheck | null {
  if (manualLocation && fix?.source === 'gps') {
    const distanceMeters = computeDistanceMeters(manualLocation, fix);
    return distanceMeters > MAX_CITY_DISTANCE_M ? { kind: 'far_from_city', distanceMeters } : null;
  }
  if (manualLocation) {
    const hasZoneChanged = (manualLocation.phone_tz ?? phoneTimeZone) !== phoneTimeZone;
    return hasZoneChanged ? { kind: 'needs_confirmation' } : null;
  }
  if (fix?.source !== 'cached') return null;
  const ageMs = now.getTime() - (fix.confirmation?.confirmed_at ?? fix.captured_at);
  const hasZoneChanged = (fix.confirmation?.phone_tz ?? fix.tz) !== phoneTimeZone;
  return ageMs > MAX_CACHED_FIX_AGE_MS || hasZoneChanged ? { kind: 'needs_confirmation' } : null;
}
