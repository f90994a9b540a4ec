import { UNITS_PER_DEGREE, type CityTable } from '../../src/core/cities/cityTable';
import { KEY_SEPARATOR, PREFIX_LENGTH } from '../../src/core/cities/nameKeys';
import { addCityNames, type NamedCity } from './cityNames';
import { createCityZone } from './countryNames';
import type { GeoNamesCity } from './geoNames';
import { findParentCities } from './parentCities';
import { buildRegionLabels } from './regionLabels';

const SUGGESTED_CITY_IDS = {
  makkah: 104515,
  madinah: 109223,
  jeddah: 105343,
  riyadh: 108410,
  cairo: 360630,
  istanbul: 745044,
  jakarta: 1642911,
  karachi: 1174872,
  dhaka: 1185241,
  kualaLumpur: 1735161,
  lagos: 2332459,
  london: 2643743,
};

/** Builds the table's columns. `geoNamesCities` descend by population. */
export function buildCityTable(geoNamesCities: GeoNamesCity[]): CityTable {
  const cities = addCityNames(geoNamesCities);
  const regionLabels = buildRegionLabels(cities);
  const parents = findParentCities(cities);
  const rowsById = new Map(cities.map((city, row) => [city.id, row]));
  const findRow = (id: number): number => {
    const row = rowsById.get(id);
    if (row === undefined) throw new Error(`city id ${id} is not in the GeoNames data`);
    return row;
  };

  return {
    ids: cities.map((city) => city.id),
    names_en: cities.map((city) => city.nameEn),
    names_ar: buildSparseColumn(cities, (city) => city.nameAr),
    regions: buildSparseColumn(cities, (city) => regionLabels.get(city)),
    lats: cities.map((city) => Math.round(city.lat * UNITS_PER_DEGREE)),
    lngs: cities.map((city) => Math.round(city.lng * UNITS_PER_DEGREE)),
    ...buildZoneColumns(cities),
    parent_rows: Object.fromEntries(
      [...parents].map(([city, parent]) => [findRow(city.id), findRow(parent.id)]),
    ),
    name_keys: buildSparseColumn(cities, (city) => joinKeys(city.nameKeys, city.nameEn.toLowerCase())),
    alternate_keys: buildSparseColumn(cities, (city) => joinKeys(city.alternateKeys, '')),
    rows_by_prefix: buildPrefixIndex(cities),
    suggested_rows: Object.values(SUGGESTED_CITY_IDS).map(findRow),
  };
}

function buildSparseColumn(
  cities: NamedCity[],
  getValue: (city: NamedCity) => string | undefined,
): Record<number, string> {
  return Object.fromEntries(
    cities.map((city, row) => [row, getValue(city)]).filter(([, value]) => value !== undefined),
  );
}

/** Returns nothing when the joined keys equal `defaultValue`, which the app derives by itself. */
function joinKeys(keys: string[], defaultValue: string): string | undefined {
  const joinedKeys = keys.join(KEY_SEPARATOR);
  return joinedKeys === defaultValue ? undefined : joinedKeys;
}

function buildZoneColumns(cities: NamedCity[]): Pick<CityTable, 'zones' | 'zone_indexes'> {
  const zones: CityTable['zones'] = [];
  const zoneIndexes = cities.map(({ countryCode, tz }) => {
    const index = zones.findIndex((zone) => zone.country_code === countryCode && zone.tz === tz);
    return index === -1 ? zones.push(createCityZone(countryCode, tz)) - 1 : index;
  });
  return { zones, zone_indexes: zoneIndexes };
}

function buildPrefixIndex(cities: NamedCity[]): CityTable['rows_by_prefix'] {
  const rowsByPrefix: CityTable['rows_by_prefix'] = {};
  cities.forEach((city, row) => {
    const words = [...city.nameKeys, ...city.alternateKeys].flatMap((key) => key.split(' '));
    for (const prefix of new Set(words.map((word) => word.slice(0, PREFIX_LENGTH)))) {
      if (prefix.length === PREFIX_LENGTH) (rowsByPrefix[prefix] ??= []).push(row);
    }
  });
  return rowsByPrefix;
}
