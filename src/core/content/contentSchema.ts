import { z } from 'zod';
import { coordinatesSchema } from '../geo/coordinates';

export const MAX_PAYLOAD_BYTES = 20 * 1024 * 1024;
export const MAX_ID_LENGTH = 200;

export const TARGET_TYPES = ['event', 'mosque'] as const;
export const EVENT_CATEGORIES = ['battle', 'conquest', 'life_event', 'revelation', 'other'] as const;
export const ERAS = ['before_hijra', 'early_call', 'conquest'] as const;
/** Ordered from the most to the least certain. */
export const LOCATION_CERTAINTIES = ['known', 'traditional', 'approximate', 'unknown'] as const;
export const ILLUSTRATIONS = ['kaaba', 'mountain', 'valley', 'desert_road', 'oasis', 'mosque'] as const;

export const requiredTextSchema = z.string().regex(/\S/, 'must not be empty');
const idSchema = requiredTextSchema.max(MAX_ID_LENGTH);
const optionalTextSchema = z.string().optional();

export const sourceSchema = z.object({
  collection: z.enum(['bukhari', 'muslim', 'tirmidhi', 'abudawud', 'ibn_hisham', 'azraqi', 'ibn_sad']),
  reference: requiredTextSchema,
  search_phrase: requiredTextSchema,
  grade: z.enum(['sahih', 'hasan_sahih', 'hasan', 'daif']).optional(),
});

export const verseSchema = z.object({
  surah: z.int().min(1).max(114),
  ayah: z.int().min(1),
  surah_name_en: requiredTextSchema,
  surah_name_ar: requiredTextSchema,
  text_ar: requiredTextSchema,
  meaning_en: requiredTextSchema,
  relation: z.enum(['revealed', 'recited', 'related']),
});

export const eventSchema = coordinatesSchema.extend({
  id: idSchema,
  title_ar: requiredTextSchema,
  title_en: requiredTextSchema,
  category: z.enum(EVENT_CATEGORIES),
  era: z.enum(ERAS),
  hijri_text: z.string(),
  greg_text: z.string(),
  place_name: requiredTextSchema,
  body_ar: requiredTextSchema,
  body_en: requiredTextSchema,
  sort_order: z.int(),
  updated_at: z.string(),
  place_name_ar: optionalTextSchema,
  hijri_text_ar: optionalTextSchema,
  greg_text_ar: optionalTextSchema,
  site_id: idSchema.optional(),
  location_certainty: z.enum(LOCATION_CERTAINTIES).optional(),
  aliases: z.array(z.string()).optional(),
  caveat_en: optionalTextSchema,
  caveat_ar: optionalTextSchema,
  reviewed_by: optionalTextSchema,
  sources: z.array(sourceSchema).optional(),
  verses: z.array(verseSchema).optional(),
});

export const mosqueSchema = coordinatesSchema.extend({
  id: idSchema,
  name_ar: requiredTextSchema,
  name_en: requiredTextSchema,
  district: z.string(),
  description: z.string(),
  updated_at: z.string(),
  district_ar: optionalTextSchema,
  description_ar: optionalTextSchema,
  aliases: z.array(z.string()).optional(),
  is_historic: z.boolean().optional(),
  event_ids: z.array(idSchema).optional(),
});

export const siteSchema = coordinatesSchema.extend({
  id: idSchema,
  name_en: requiredTextSchema,
  name_ar: requiredTextSchema,
  illustration: z.enum(ILLUSTRATIONS),
  location_certainty: z.enum(LOCATION_CERTAINTIES).optional(),
  mosque_id: idSchema.optional(),
  /** Present for a site up a mountain. */
  access: z
    .object({
      note_en: requiredTextSchema,
      note_ar: requiredTextSchema,
      trailhead: coordinatesSchema.optional(),
    })
    .optional(),
});

export const journeySchema = z.object({
  id: idSchema,
  title_en: requiredTextSchema,
  title_ar: requiredTextSchema,
  summary_en: requiredTextSchema,
  summary_ar: requiredTextSchema,
  illustration: z.enum(ILLUSTRATIONS).optional(),
  event_ids: z.array(idSchema),
});

/** The body of `GET /content/version`. `item_count` is the number of events plus mosques. */
export const contentVersionSchema = z.object({ version: z.int().min(1), item_count: z.int().min(0) });

export type TargetType = (typeof TARGET_TYPES)[number];
export type EventCategory = (typeof EVENT_CATEGORIES)[number];
export type Era = (typeof ERAS)[number];
export type LocationCertainty = (typeof LOCATION_CERTAINTIES)[number];
export type Illustration = (typeof ILLUSTRATIONS)[number];
export type Source = z.infer<typeof sourceSchema>;
export type Verse = z.infer<typeof verseSchema>;
export type BiographyEvent = z.infer<typeof eventSchema>;
export type Mosque = z.infer<typeof mosqueSchema>;
export type Site = z.infer<typeof siteSchema>;
export type Journey = z.infer<typeof journeySchema>;
export type ContentVersion = z.infer<typeof contentVersionSchema>;

/** An event without its long texts: what lists, maps and search need. */
export type EventSummary = Omit<
  BiographyEvent,
  'body_ar' | 'body_en' | 'caveat_ar' | 'caveat_en' | 'reviewed_by' | 'sources' | 'verses'
>;

export interface Target {
  target_type: TargetType;
  target_id: string;
}

/** The body of `GET /content/v/N`, and of `generated/content.json`. */
export interface ContentPayload {
  version: number;
  events: BiographyEvent[];
  mosques: Mosque[];
  sites: Site[];
  journeys: Journey[];
}

/** `generated/content-manifest.json`: identifies the bundled content without loading it. */
export interface ContentManifest extends ContentVersion {
  hash: string;
}

export function getContentVersion(payload: ContentPayload): ContentVersion {
  return { version: payload.version, item_count: payload.events.length + payload.mosques.length };
}
