export const CALCULATION_METHODS = ['UmmAlQura', 'MWL', 'ISNA', 'Egyptian', 'Karachi'] as const;
export const ASR_RULES = ['standard', 'hanafi'] as const;
export const PRAYER_NAMES = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
/** The six times of a day, in order. Sunrise is listed but is not a prayer. */
export const TIME_NAMES = ['fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export const MAX_PRAYER_OFFSET_MINUTES = 30;
export const MAX_HIJRI_OFFSET_DAYS = 2;

export type CalculationMethod = (typeof CALCULATION_METHODS)[number];
export type AsrRule = (typeof ASR_RULES)[number];
export type PrayerName = (typeof PRAYER_NAMES)[number];
export type TimeName = (typeof TIME_NAMES)[number];

export interface PrayerOptions {
  method: CalculationMethod;
  asr: AsrRule;
  /** Minutes added to each prayer, to match a local mosque. */
  prayer_offsets?: Record<PrayerName, number>;
  /** Days added to the Umm al-Qura date, to match a local moon sighting. */
  hijri_offset?: number;
}
