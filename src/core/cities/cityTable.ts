import type { ZonedCoordinates } from '../geo/coordinates';

/** Coordinates are stored as integers, which take half the bytecode of fractions. One unit is about 11 m. */
export const UNITS_PER_DEGREE = 10_000;

export interface City extends ZonedCoordinates {
  /** The GeoNames id. */
  id: number;
  name_en: string;
  /** The Latin name, where there is no trusted Arabic one. */
  name_ar: string;
  country_code: string;
  country_en: string;
  country_ar: string;
  /** A Latin label that tells apart a country's cities of one name; otherwise empty. */
  region: string;
}

/** A country and one of its time zones. */
export type CityZone = Pick<City, 'country_code' | 'country_en' | 'country_ar' | 'tz'>;

/** A column that has a value for few rows, keyed by row index. */
type SparseColumn<T> = Partial<Record<number, T>>;

/** The body of `generated/cities.json`. Each city is one row of the columns; rows descend by population. */
export interface CityTable {
  ids: number[];
  names_en: string[];
  names_ar: SparseColumn<string>;
  regions: SparseColumn<string>;
  lats: number[];
  lngs: number[];
  zone_indexes: number[];
  zones: CityZone[];
  /** For a district or a borough, the row of the city that contains it. */
  parent_rows: SparseColumn<number>;
  /**
   * The displayed names and GeoNames' own, folded and joined by `KEY_SEPARATOR`. Left out where that is just
   * the English name in lower case.
   */
  name_keys: SparseColumn<string>;
  /** Other spellings, in the same form. */
  alternate_keys: SparseColumn<string>;
  /** For the first characters of a word, the ascending rows that have such a word. */
  rows_by_prefix: Partial<Record<string, number[]>>;
  suggested_rows: number[];
}

export function readCity(table: CityTable, row: number): City {
  const name = readCell(table.names_en, row);
  return {
    id: readCell(table.ids, row),
    name_en: name,
    name_ar: table.names_ar[row] ?? name,
    region: table.regions[row] ?? '',
    lat: readCell(table.lats, row) / UNITS_PER_DEGREE,
    lng: readCell(table.lngs, row) / UNITS_PER_DEGREE,
    ...readCell(table.zones, readCell(table.zone_indexes, row)),
  };
}

export function readCell<T>(column: T[], row: number): T {
  const value = column[row];
  if (value === undefined) throw new RangeError(`row ${row} is outside a column of length ${column.length}`);
  return value;
}
