import { computeDistanceMeters } from '../../src/core/geo/greatCircle';
import { getRegionKey, isCapital, type GeoNamesCity } from './geoNames';
import { groupBy } from './groupBy';

/** The data has no boundaries, so a city is taken to be a disc of this density: 17 km in radius for London. */
const PEOPLE_PER_SQUARE_KM = 10_000;
/** An entry that GeoNames marks as a section of a city (PPLX) may lie this many radii from its centre. */
const SECTION_RADIUS_FACTOR = 2;

/** Maps each district or borough to the largest city that contains it. `cities` descend by population. */
export function findParentCities<T extends GeoNamesCity>(cities: T[]): Map<T, T> {
  const parents = new Map<T, T>();
  for (const regionCities of groupBy(cities, (city) => `${getRegionKey(city)}.${city.tz}`).values()) {
    const largerCities: T[] = [];
    for (const city of regionCities) {
      const parent = isCapital(city) ? undefined : largerCities.find((larger) => containsCity(larger, city));
      if (parent) parents.set(city, parent);
      else largerCities.push(city);
    }
  }
  return parents;
}

function containsCity(larger: GeoNamesCity, city: GeoNamesCity): boolean {
  const radiusMeters = 1000 * Math.sqrt(larger.population / PEOPLE_PER_SQUARE_KM / Math.PI);
  const radiusFactor = city.featureCode === 'PPLX' ? SECTION_RADIUS_FACTOR : 1;
  return computeDistanceMeters(larger, city) <= radiusMeters * radiusFactor;
}
