import { CALCULATION_METHODS, type CalculationMethod, type PrayerOptions } from './prayerTypes';

export type RegionalSuggestion = Pick<PrayerOptions, 'method' | 'asr'>;

// ISO 3166-1 alpha-2 codes. A country whose usual angles match none of the five methods is left out.
// prettier-ignore
const COUNTRIES_BY_METHOD: Record<CalculationMethod, readonly string[]> = {
  UmmAlQura: ['BH', 'QA', 'SA', 'YE'],
  MWL: [
    'AL', 'AT', 'AU', 'BA', 'BE', 'BG', 'CH', 'CN', 'CY', 'CZ', 'DE', 'DK', 'DZ', 'ES', 'FI', 'FR',
    'GB', 'GR', 'HR', 'HU', 'IE', 'IQ', 'IS', 'IT', 'JP', 'KR', 'KW', 'LU', 'MA', 'ME', 'MK', 'NL',
    'NO', 'NZ', 'PL', 'PT', 'RO', 'RS', 'SE', 'SI', 'SK', 'TR', 'UA', 'XK',
  ],
  ISNA: ['CA', 'US'],
  Egyptian: ['EG', 'LB', 'LY', 'SD', 'SS', 'SY'],
  Karachi: ['AF', 'BD', 'IN', 'JO', 'NP', 'OM', 'PK', 'TN'],
};

// Turkey and the Balkans are Hanafi, but their official tables give the standard Asr.
const HANAFI_ASR_COUNTRIES: readonly string[] = ['AF', 'BD', 'IN', 'KG', 'KZ', 'NP', 'PK', 'TJ', 'TM', 'UZ'];

/** Returns the method and Asr rule to offer in a country, or null when `current` needs no change. */
export function suggestRegionalOptions(
  countryCode: string,
  current: RegionalSuggestion,
): RegionalSuggestion | null {
  const method =
    CALCULATION_METHODS.find((candidate) => COUNTRIES_BY_METHOD[candidate].includes(countryCode)) ??
    current.method;
  // A Hanafi traveller keeps the Hanafi Asr everywhere, so the standard rule is never suggested.
  const asr = HANAFI_ASR_COUNTRIES.includes(countryCode) ? 'hanafi' : current.asr;
  return method === current.method && asr === current.asr ? null : { method, asr };
}
