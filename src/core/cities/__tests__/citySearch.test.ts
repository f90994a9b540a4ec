import * as fc from 'fast-check';
import table from '../../../../generated/cities.json';
import { MAX_QUERY_LENGTH } from '../../search/queryTerms';
import { getSuggestedCities, searchCities } from '../citySearch';
import { readCity } from '../cityTable';

const findLabels = (query, limit = 10) =>
  searchCities(table, query, limit).map((city) => `${city.name_en}, ${city.country_code}`);

describe('searchCities', () => {
  it.each([
    ['مكة', 'Makkah, SA'],
    ['mecca', 'Makkah, SA'],
    ['makkah', 'Makkah, SA'],
    ['medina', 'Madinah, SA'],
    ['المدينة', 'Madinah, SA'],
    ['لندن', 'London, GB'],
    ['istanbul', 'Istanbul, TR'],
    ['sao paulo', 'São Paulo, BR'],
    ['paulo sao', 'São Paulo, BR'],
    ['القاهره', 'Cairo, EG'],
    ['طائف', 'Ta’if, SA'],
    ['کراچی', 'Karachi, PK'],
    ['bombay', 'Mumbai, IN'],
    ['st louis', 'St. Louis, US'],
    ['winstonsalem', 'Winston-Salem, US'],
  ])('ranks first for %s the city %s', (query, expected) => {
    expect(findLabels(query)[0]).toBe(expected);
  });

  it('returns a city with its country and time zone', () => {
    expect(searchCities(table, 'makkah', 1)).toEqual([
      {
        id: 104515,
        name_en: 'Makkah',
        name_ar: 'مكة المكرمة',
        country_code: 'SA',
        country_en: 'Saudi Arabia',
        country_ar: 'السعودية',
        region: '',
        lat: 21.4266,
        lng: 39.8256,
        tz: 'Asia/Riyadh',
      },
    ]);
  });

  it('ranks the larger of two cities with one name first', () => {
    expect(findLabels('london', 2)).toEqual(['London, GB', 'London, CA']);
  });

  it('ranks a whole name above a larger city that only contains it', () => {
    const labels = findLabels('york');
    expect(labels.indexOf('New York, US')).toBeGreaterThan(labels.indexOf('York, GB'));
  });

  it('does not match the inside of a word', () => {
    expect(findLabels('stanbul')).toEqual([]);
  });

  it('returns at most the limit for one letter', () => {
    expect(findLabels('k', 3)).toHaveLength(3);
  });

  it.each(['', ' - ', '|', '%%', '.*', '__proto__'])('finds nothing for "%s"', (query) => {
    expect(findLabels(query)).toEqual([]);
  });

  it('refuses a query past the length limit', () => {
    expect(findLabels('cairo'.padEnd(MAX_QUERY_LENGTH + 1))).toEqual([]);
  });

  it('finds any city by its displayed names', () => {
    fc.assert(
      fc.property(fc.nat(table.ids.length - 1), fc.constantFrom('name_en', 'name_ar'), (row, field) => {
        const city = readCity(table, row);
        expect(searchCities(table, city[field], Infinity)).toContainEqual(city);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('getSuggestedCities', () => {
  it('starts with Makkah and Madinah', () => {
    const [first, second] = getSuggestedCities(table);
    expect([first.name_en, second.name_en]).toEqual(['Makkah', 'Madinah']);
  });

  it('has an Arabic name for every city', () => {
    expect(getSuggestedCities(table).filter((city) => city.name_ar === city.name_en)).toEqual([]);
  });
});

describe('readCity', () => {
  it('rejects a row outside the table', () => {
    expect(() => readCity(table, -1)).toThrow('row -1 is outside');
  });
});
