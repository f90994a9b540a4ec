import {
  getContentVersion,
  type BiographyEvent,
  type ContentPayload,
  type Mosque,
} from '../../src/core/content/contentSchema';
import { KAABA_COORDINATES } from '../../src/core/geo/coordinates';
import type { BundledContent } from '../../src/domain/services/deviceServices';

const UPDATED_AT = '2027-01-01T00:00:00.000Z';

/** Has exactly the base fields, unless `overrides` adds more. */
export function createTestEvent(id: string, overrides: Partial<BiographyEvent> = {}): BiographyEvent {
  return {
    ...KAABA_COORDINATES,
    id,
    title_en: `Event ${id}`,
    title_ar: `حدث ${id}`,
    category: 'life_event',
    era: 'early_call',
    hijri_text: '10 BH',
    greg_text: 'c. 613 CE',
    place_name: 'The Kaaba',
    body_en: `The story of ${id}.`,
    body_ar: `قصة ${id}.`,
    sort_order: 1,
    updated_at: UPDATED_AT,
    ...overrides,
  };
}

/** Has exactly the base fields, unless `overrides` adds more. */
export function createTestMosque(id: string, overrides: Partial<Mosque> = {}): Mosque {
  return {
    ...KAABA_COORDINATES,
    id,
    name_en: `Mosque ${id}`,
    name_ar: `مسجد ${id}`,
    district: 'Ajyad',
    description: `The description of ${id}.`,
    updated_at: UPDATED_AT,
    ...overrides,
  };
}

/** "zu" matches one event's place and one mosque. Zubayr Mosque is 1.3 km north of the Kaaba. */
export const TEST_CONTENT: ContentPayload = {
  version: 1,
  events: [
    createTestEvent('first', { title_en: 'The first event', title_ar: 'الحدث الأول', sort_order: 1 }),
    createTestEvent('muzdalifa', {
      title_en: 'The night at Muzdalifa',
      title_ar: 'ليلة مزدلفة',
      place_name: 'Wadi Zulfa',
      lat: 21.3862,
      lng: 39.9125,
      sort_order: 2,
    }),
    createTestEvent('last', {
      title_en: 'The last event',
      title_ar: 'الحدث الأخير',
      category: 'revelation',
      sort_order: 3,
    }),
  ],
  mosques: [
    createTestMosque('north', {
      name_en: 'Zubayr Mosque',
      name_ar: 'مسجد الزبير',
      lat: 21.4339,
      lng: 39.8262,
    }),
    createTestMosque('far', { name_en: 'Al-Amin Mosque', name_ar: 'مسجد الأمين', lat: 21.47, lng: 39.8 }),
    createTestMosque('near', { name_en: 'Masjid Bilal', name_ar: 'مسجد بلال', lat: 21.425, lng: 39.8262 }),
  ],
  sites: [],
  journeys: [],
};

export function createBundledContent(payload: ContentPayload, hash = 'test'): BundledContent {
  return { manifest: { ...getContentVersion(payload), hash }, loadPayload: () => payload };
}
