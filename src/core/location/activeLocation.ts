import type { City } from '../cities/cityTable';
import type { Coordinates, ZonedCoordinates } from '../geo/coordinates';
import type { ManualLocation } from '../settings/settings';
import type { PhoneFix } from './phoneFix';

const MAX_NAMED_DISTANCE_M = 50_000;

/** The location that drives prayer times. */
export interface ActiveLocation extends ZonedCoordinates {
  source: PhoneFix['source'] | 'manual';
  /** The chosen city, or the city nearest to the fix. */
  city: { name_en: string; name_ar?: string; country_code?: string; tz: string };
  /** False when the nearest city is too far away to name the location. */
  isNamedByCity: boolean;
}

export function resolveActiveLocation(
  manualLocation: ManualLocation | null,
  fix: PhoneFix | null,
  findNearestCity: (coordinates: Coordinates) => { city: City; distanceMeters: number },
): ActiveLocation | null {
  if (manualLocation) {
    const { lat, lng, tz, name, name_ar, country_code } = manualLocation;
    return {
      lat,
      lng,
      tz,
      source: 'manual',
      city: { name_en: name, name_ar, country_code, tz },
      isNamedByCity: true,
    };
  }
  if (!fix) return null;
  const { city, distanceMeters } = findNearestCity(fix);
  const { lat, lng, tz, source } = fix;
  return { lat, lng, tz, source, city, isNamedByCity: distanceMeters <= MAX_NAMED_DISTANCE_M };
}
