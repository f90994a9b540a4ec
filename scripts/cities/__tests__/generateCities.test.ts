import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { searchCities } from '../../../src/core/cities/citySearch';
import { readCity } from '../../../src/core/cities/cityTable';
import { buildCityTable } from '../buildCityTable';
import { createCityZone } from '../countryNames';
import { generateCities } from '../generateCities';
import { readGeoNamesCities } from '../geoNames';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'cities-'));
const sourceCities = readGeoNamesCities();
let table;
let cities;

beforeAll(() => {
  generateCities(outputDirectory);
  table = JSON.parse(readFileSync(path.join(outputDirectory, 'cities.json'), 'utf8'));
  cities = table.ids.map((_, row) => readCity(table, row));
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

const findCity = (query) => searchCities(table, query, 1)[0];
const listWithoutArabicName = (isIncluded) =>
  cities.filter((city, row) => isIncluded(sourceCities[row]) && city.name_ar === city.name_en);

describe('generateCities', () => {
  it('lists every city of 15,000 people or more', () => {
    expect(cities).toHaveLength(26_416);
  });

  it('gives every city a valid time zone', () => {
    for (const { tz } of table.zones) {
      expect(() => new Intl.DateTimeFormat('en', { timeZone: tz })).not.toThrow();
    }
  });

  it('gives every Saudi city an Arabic name', () => {
    expect(listWithoutArabicName((city) => city.countryCode === 'SA')).toEqual([]);
  });

  it('gives every national capital an Arabic name', () => {
    expect(listWithoutArabicName((city) => city.featureCode === 'PPLC')).toEqual([]);
  });

  it('gives every Arab city of 200,000 people or more an Arabic name', () => {
    const arabCountries = 'AE BH DJ DZ EG IQ JO KM KW LB LY MA MR OM PS QA SA SD SO SY TN YE'.split(' ');
    expect(
      listWithoutArabicName((city) => arabCountries.includes(city.countryCode) && city.population >= 200_000),
    ).toEqual([]);
  });

  it('displays the Latin name of a city found by an untagged Arabic-letter name', () => {
    expect(findCity('ليفربول')).toMatchObject({ name_en: 'Liverpool', name_ar: 'Liverpool' });
  });

  it('labels an American namesake by its state', () => {
    expect(findCity('springfield').region).toBe('MO');
  });

  it('labels a namesake elsewhere by the capital of its region', () => {
    expect(findCity('aurangabad').region).toBe('Mumbai region');
  });

  it('gives no two cities of a country the same name and region', () => {
    const labels = cities.map((city) => `${city.country_code} ${city.name_en} ${city.region}`);
    expect(new Set(labels).size).toBe(cities.length);
  });

  it('rejects data that lacks a suggested city', () => {
    expect(() => buildCityTable([])).toThrow('city id 104515 is not in the GeoNames data');
  });

  it('rejects an unknown country', () => {
    expect(() => createCityZone('ZZ', 'UTC')).toThrow('countryCode "ZZ"');
  });
});
