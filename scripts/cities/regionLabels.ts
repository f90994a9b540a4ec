import { foldText } from '../../src/core/search/foldText';
import type { NamedCity } from './cityNames';
import { getRegionKey, isCapital } from './geoNames';
import { groupBy } from './groupBy';

/** Returns a label for each city that shares its name with another city of its country. */
export function buildRegionLabels(cities: NamedCity[]): Map<NamedCity, string> {
  const citiesByRegion = groupBy(cities, getRegionKey);
  const citiesByName = groupBy(cities, (city) => `${city.countryCode}.${foldText(city.nameEn)}`);
  const labels = new Map<NamedCity, string>();
  for (const namesakes of citiesByName.values()) {
    if (namesakes.length === 1) continue;
    const usedLabels = new Set<string>();
    for (const city of namesakes) {
      const regionName = findRegionName(city, citiesByRegion.get(getRegionKey(city)) ?? []);
      const label = regionName && !usedLabels.has(regionName) ? regionName : formatCoordinates(city);
      usedLabels.add(label);
      labels.set(city, label);
    }
  }
  return labels;
}

/** The data has no names of regions, so a region goes by its letter code ("IL") or else by its capital. */
function findRegionName(city: NamedCity, regionCities: NamedCity[]): string | undefined {
  if (/^[A-Z]{2,}$/.test(city.regionCode)) return city.regionCode;
  const capital = regionCities.find(isCapital);
  return capital && `${capital.nameEn} region`;
}

function formatCoordinates({ lat, lng }: NamedCity): string {
  return `${Math.abs(lat).toFixed(2)}°${lat < 0 ? 'S' : 'N'} ${Math.abs(lng).toFixed(2)}°${lng < 0 ? 'W' : 'E'}`;
}
