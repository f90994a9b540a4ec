import type { Coordinates } from '../geo/coordinates';
import { computeDistanceMeters } from '../geo/greatCircle';
import { readCell, readCity, UNITS_PER_DEGREE, type City, type CityTable } from './cityTable';

/** Rounded down, so that a difference in latitude never overstates a distance. */
const METERS_PER_LAT_UNIT = 111_000 / UNITS_PER_DEGREE;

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
  const originLat = origin.lat * UNITS_PER_DEGREE;
  let nearestRow = 0;
  let nearestMeters = Infinity;
  lats.forEach((lat, row) => {
    // Latitude alone rules out nearly every row, with no trigonometry.
    if (Math.abs(lat - originLat) * METERS_PER_LAT_UNIT >= nearestMeters) return;
    const position = { lat: lat / UNITS_PER_DEGREE, lng: readCell(lngs, row) / UNITS_PER_DEGREE };
    const meters = computeDistanceMeters(origin, position);
    if (meters < nearestMeters) {
      nearestRow = row;
      nearestMeters = meters;
    }
  });
  return nearestRow;
}
