import { readFileSync } from 'node:fs';
import path from 'node:path';
import arabicZoneNames from 'cldr-dates-full/main/ar/timeZoneNames.json';
import { parse } from 'csv-parse/sync';
import { listNameKeys } from '../../src/core/cities/nameKeys';
import { foldText } from '../../src/core/search/foldText';
import type { GeoNamesCity } from './geoNames';

/** Latin alternates of every city would double the table, so only cities this large keep theirs. */
const MIN_POPULATION_FOR_LATIN_ALTERNATES = 1_000_000;

const ARABIC_SCRIPT_NAME = /^[\p{Script_Extensions=Arabic}\p{Mark}\s\u200c]+$/u;
/** Leaves out airport codes (upper case) and machine transliterations (lower case). */
const LATIN_SCRIPT_NAME = /^(?=.*\p{Ll})\p{Lu}[\p{Script=Latin}\s'’-]+$/u;

export interface NamedCity extends GeoNamesCity {
  nameEn: string;
  nameAr: string | undefined;
  nameKeys: string[];
  alternateKeys: string[];
}

interface NameOverride {
  id: string;
  name_en: string;
  name_ar: string;
}

/** Gives each city its displayed names, from `cityNames.csv` or else CLDR, and its search keys. */
export function addCityNames(cities: GeoNamesCity[]): NamedCity[] {
  const overrides = readNameOverrides();
  const cldrNames = new Map(listExemplarCities(arabicZoneNames.main.ar.dates.timeZoneNames.zone));
  return cities.map((city) => {
    const override = overrides.get(city.id);
    const nameEn = override?.name_en ?? city.name;
    const nameAr = override?.name_ar ?? findCldrName(city, cldrNames);
    const nameKeys = listNameKeys([nameEn, city.name, nameAr ?? nameEn]);
    const alternateKeys = listNameKeys(listAlternateNames(city)).filter((key) => !nameKeys.includes(key));
    return { ...city, nameEn, nameAr, nameKeys, alternateKeys };
  });
}

function readNameOverrides(): Map<number, NameOverride> {
  const rows = parse<NameOverride>(readFileSync(path.join(__dirname, 'cityNames.csv')), { columns: true });
  return new Map(rows.map((row) => [Number(row.id), row]));
}

/** Flattens CLDR's tree of zones into pairs such as ["Sao_Paulo", "ساو باولو"]. */
function listExemplarCities(zoneTree: object): [string, string][] {
  return Object.entries(zoneTree).flatMap(([segment, node]): [string, string][] => {
    if (typeof node !== 'object') return [];
    return 'exemplarCity' in node ? [[segment, node.exemplarCity]] : listExemplarCities(node);
  });
}

/** CLDR names only the city that a time zone is named after. */
function findCldrName(city: GeoNamesCity, cldrNames: Map<string, string>): string | undefined {
  const zoneCity = path.posix.basename(city.tz);
  return extractLetters(zoneCity) === extractLetters(city.name) ? cldrNames.get(zoneCity) : undefined;
}

function extractLetters(name: string): string {
  return foldText(name).replace(/[^a-z]/g, '');
}

function listAlternateNames(city: GeoNamesCity): string[] {
  const keepsLatin = city.population >= MIN_POPULATION_FOR_LATIN_ALTERNATES || city.countryCode === 'SA';
  return city.alternateNames.filter(
    (name) => ARABIC_SCRIPT_NAME.test(name) || (keepsLatin && LATIN_SCRIPT_NAME.test(name)),
  );
}
