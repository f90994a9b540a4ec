import { z } from 'zod';
import { DISTANCE_UNITS } from '../format/distance';
import { coordinatesSchema } from '../geo/coordinates';
import {
  ASR_RULES,
  CALCULATION_METHODS,
  MAX_HIJRI_OFFSET_DAYS,
  MAX_PRAYER_OFFSET_MINUTES,
  PRAYER_NAMES,
} from '../prayer/prayerTypes';
import { LANGUAGES, type Language } from '../text/language';
import { isSupportedTimeZone } from '../time/timeZone';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const REMINDER_LEAD_MINUTES = [0, 5, 10, 15, 30] as const;
export const READING_SIZE_PERCENT = { min: 80, max: 160, step: 10 } as const;

const manualLocationSchema = coordinatesSchema.extend({
  name: z.string(),
  name_ar: z.string().optional(),
  country_code: z.string().optional(),
  tz: z.string().refine(isSupportedTimeZone),
  /** The phone's zone when the user chose or last confirmed the city. */
  phone_tz: z.string().optional(),
});

const prayerOffsetSchema = z.int().min(-MAX_PRAYER_OFFSET_MINUTES).max(MAX_PRAYER_OFFSET_MINUTES).catch(0);

const prayerOffsetsSchema = z.object({
  fajr: prayerOffsetSchema,
  dhuhr: prayerOffsetSchema,
  asr: prayerOffsetSchema,
  maghrib: prayerOffsetSchema,
  isha: prayerOffsetSchema,
});

const prayerNamesSchema = z
  .array(z.unknown())
  .transform((values) => PRAYER_NAMES.filter((name) => values.includes(name)));

export const ZERO_PRAYER_OFFSETS = { fajr: 0, dhuhr: 0, asr: 0, maghrib: 0, isha: 0 };

// Every field has its own fallback, so that one unknown value does not reset the others.
const settingsSchema = z.object({
  language: z.enum(LANGUAGES).optional().catch(undefined),
  appearance: z.enum(APPEARANCES).catch('system'),
  method: z.enum(CALCULATION_METHODS).catch('UmmAlQura'),
  asr: z.enum(ASR_RULES).catch('standard'),
  clock24: z.boolean().catch(false),
  unit: z.enum(DISTANCE_UNITS).catch('km'),
  manual_location: manualLocationSchema.nullable().catch(null),
  prayer_offsets: prayerOffsetsSchema.catch(ZERO_PRAYER_OFFSETS),
  hijri_offset: z.int().min(-MAX_HIJRI_OFFSET_DAYS).max(MAX_HIJRI_OFFSET_DAYS).catch(0),
  reminder_prayers: prayerNamesSchema.catch([]),
  reminder_lead_minutes: z.literal(REMINDER_LEAD_MINUTES).catch(0),
  reading_size_percent: z.int().min(READING_SIZE_PERCENT.min).max(READING_SIZE_PERCENT.max).catch(100),
  last_read_event_id: z.string().nullable().catch(null),
  has_seen_location_rationale: z.boolean().catch(false),
  /** Countries whose regional method the user has accepted or declined. */
  answered_suggestion_countries: z.array(z.string()).catch([]),
});

export type ManualLocation = z.infer<typeof manualLocationSchema>;
export type Settings = z.infer<typeof settingsSchema> & { language: Language };

/** The language follows the phone until the user chooses one. */
export function parseSettings(stored: object, phoneLanguageCode: string | null): Settings {
  const settings = settingsSchema.parse(stored);
  return { ...settings, language: settings.language ?? (phoneLanguageCode === 'ar' ? 'ar' : 'en') };
}
