import { convertToDegrees, convertToRadians, normalizeDegrees } from './angles';
import type { Coordinates } from './coordinates';

const EARTH_RADIUS_M = 6_371_000;

const COMPASS_POINTS = [
  'north',
  'north_east',
  'east',
  'south_east',
  'south',
  'south_west',
  'west',
  'north_west',
] as const;

export type CompassPoint = (typeof COMPASS_POINTS)[number];

/** Returns the haversine distance. */
export function computeDistanceMeters(from: Coordinates, to: Coordinates): number {
  const latSine = Math.sin(convertToRadians(to.lat - from.lat) / 2);
  const lngSine = Math.sin(convertToRadians(to.lng - from.lng) / 2);
  const latCosines = Math.cos(convertToRadians(from.lat)) * Math.cos(convertToRadians(to.lat));
  const haversine = latSine * latSine + latCosines * lngSine * lngSine;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Returns the initial great-circle bearing in [0, 360), clockwise from true north. */
export function computeBearingDegrees(from: Coordinates, to: Coordinates): number {
  const fromLat = convertToRadians(from.lat);
  const toLat = convertToRadians(to.lat);
  const lngDelta = convertToRadians(to.lng - from.lng);
  const east = Math.sin(lngDelta) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lngDelta);
  return normalizeDegrees(convertToDegrees(Math.atan2(east, north)));
}

export function getCompassPoint(bearingDegrees: number): CompassPoint {
  return COMPASS_POINTS[Math.round(normalizeDegrees(bearingDegrees) / 45)] ?? 'north';
}
