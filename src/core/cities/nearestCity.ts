import type { Coordinates } from '../geo/coordinates';
import { computeDistanceMeters } from '../geo/greatCircle';
import { readCell, readCity, UNITS_PER_DEGREE, type City, type CityTable } from './cityTable';

/** Rounded down, so that a difference in latitude never overstates a distance. */
const METERS_PER_LAT_DEGREE = 111_000;

export interface NearestCity {
  city: City;
  distanceMeters: number;
}

/** Returns the city nearest to `coordinates` or, when that is a district, the city that contains it. */
export function findNearestCity(table: CityTable, coordinates: Coordinates): NearestCity {
  const row = findNearestRow(table, coordinates);
  const city = readCity(table, table.parent_rows[row] ?? row);
  return { city, distanceMeters: computeDistanceMeters(coordinates, city) };
}

function findNearestRow({ lats, lngs }: CityTable, origin: Coordinates): number {
  let nearestRow = 0;
  let nearestMeters = Infinity;
  // A city outside this band of latitudes cannot be nearer, which rules out most rows with no trigonometry.
  let minLat = -Infinity;
  let maxLat = Infinity;
  for (let row = 0; row < lats.length; row++) {
    const lat = lats[row];
    if (lat === undefined || lat < minLat || lat > maxLat) continue;
    const position = { lat: lat / UNITS_PER_DEGREE, lng: readCell(lngs, row) / UNITS_PER_DEGREE };
    const meters = computeDistanceMeters(origin, position);
    if (meters >= nearestMeters) continue;
    nearestRow = row;
    nearestMeters = meters;
    minLat = (origin.lat - meters / METERS_PER_LAT_DEGREE) * UNITS_PER_DEGREE;
    maxLat = (origin.lat + meters / METERS_PER_LAT_DEGREE) * UNITS_PER_DEGREE;
  }
  return nearestRow;
}
