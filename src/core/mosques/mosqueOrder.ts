import type { Mosque } from '../content/contentSchema';
import type { Coordinates } from '../geo/coordinates';
import { computeDistanceMeters } from '../geo/greatCircle';
import { splitIntoTerms } from '../search/foldText';
import type { Language } from '../text/language';

/** Matches the start of a folded name: any run of "Masjid", "مسجد" and articles. */
const IGNORED_PREFIX = /^(?:(?:masjid|al|مسجد|المسجد|ال) )*(?:ال)?/;

export interface RecordDistance<T> {
  record: T;
  distanceMeters: number;
}

/** Returns `mosques` in the alphabetical order of their names in `language`. */
export function sortMosquesByName(mosques: Mosque[], language: Language): Mosque[] {
  return mosques
    .map((mosque) => ({ mosque, key: buildSortKey(language === 'ar' ? mosque.name_ar : mosque.name_en) }))
    .sort((first, second) => compareKeys(first.key, second.key))
    .map(({ mosque }) => mosque);
}

/** Returns `records` with their distances from `origin`, nearest first. */
export function sortByDistance<T extends Coordinates>(
  records: T[],
  origin: Coordinates,
): RecordDistance<T>[] {
  return records
    .map((record) => ({ record, distanceMeters: computeDistanceMeters(origin, record) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
}

function buildSortKey(name: string): string {
  return splitIntoTerms(name).join(' ').replace(IGNORED_PREFIX, '');
}

// Folded Latin and Arabic letters are both in alphabetical order by code unit.
function compareKeys(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
