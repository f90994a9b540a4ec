import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildCityTable } from './buildCityTable';
import { readGeoNamesCities } from './geoNames';

/** Writes `cities.json`, a `CityTable`, to `outputDirectory`. */
export function generateCities(outputDirectory: string): void {
  const table = buildCityTable(readGeoNamesCities());
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(path.join(outputDirectory, 'cities.json'), JSON.stringify(table));
}
