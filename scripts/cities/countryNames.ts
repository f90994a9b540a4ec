import countries from 'i18n-iso-countries';
import type { CityZone } from '../../src/core/cities/cityTable';

/** Everyday names for the countries whose ISO name is too formal for a list row. */
const SHORT_NAMES_EN: Record<string, string> = {
  BN: 'Brunei',
  CN: 'China',
  GM: 'The Gambia',
  IR: 'Iran',
  LA: 'Laos',
  MD: 'Moldova',
  MK: 'North Macedonia',
  PS: 'Palestine',
  RU: 'Russia',
  SY: 'Syria',
  TW: 'Taiwan',
  TZ: 'Tanzania',
  US: 'United States',
};

export function createCityZone(countryCode: string, tz: string): CityZone {
  const nameEn = SHORT_NAMES_EN[countryCode] ?? countries.getName(countryCode, 'en');
  const nameAr = countries.getName(countryCode, 'ar');
  if (!nameEn || !nameAr) throw new Error(`countryCode "${countryCode}" has no English or no Arabic name`);
  return { country_code: countryCode, country_en: nameEn, country_ar: nameAr, tz };
}
