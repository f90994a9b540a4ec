import type { PhoneFix } from '../core/location/phoneFix';
import type { LocationAccess } from './services/locationService';

/** Why the app has, or lacks, a current position from the phone. */
export type LocationStatus =
  'not_asked' | 'denied' | 'blocked' | 'services_off' | 'waiting' | 'timed_out' | 'approximate' | 'live';

export function getLocationStatus(
  access: LocationAccess | null,
  fix: PhoneFix | null,
  hasTimedOut: boolean,
): LocationStatus {
  if (!access) return hasTimedOut ? 'timed_out' : 'waiting';
  if (access.permission === 'undetermined') return 'not_asked';
  if (fix?.source === 'gps') return access.isPrecise ? 'live' : 'approximate';
  // iOS reports a denial for every app while location services are off.
  if (!access.areServicesEnabled) return 'services_off';
  if (access.permission !== 'granted') return access.permission;
  return hasTimedOut ? 'timed_out' : 'waiting';
}
