import { mosqueSchema, type BiographyEvent, type Mosque } from '../../../src/core/content/contentSchema';
import type { MosqueRow } from '../input/mosqueTable';
import type { SiteRow } from '../input/siteTable';
import { describeMosque } from './describeMosque';

interface MosqueContext {
  /** In story order. */
  events: BiographyEvent[];
  sites: SiteRow[];
  updatedAt: string;
}

function findEventIds(row: MosqueRow, { events, sites }: MosqueContext): string[] {
  const mosqueSites = sites.filter((site) => site.mosque_id === row.id);
  const isAtMosque = (event: BiographyEvent): boolean =>
    event.location_certainty !== 'unknown' && mosqueSites.some((site) => site.id === event.site_id);
  return events.filter((event) => row.event_ids.includes(event.id) || isAtMosque(event)).map((event) => event.id);
}

/** Adds "Masjid Al-Nur" for "Al-Nur Mosque", unless the name or an alias already has the word. */
function buildAliases({ name_en, aliases }: MosqueRow): string[] {
  if ([name_en, ...aliases].some((name) => /masjid/i.test(name))) return aliases;
  return [...aliases, `Masjid ${name_en.replace(/^Mosque of (the )?| Mosque\b/, '')}`];
}

export function buildMosque(row: MosqueRow, context: MosqueContext): Mosque {
  const defaultDescription = describeMosque(row);
  const eventIds = findEventIds(row, context);
  const { event_ids: _eventIds, is_historic, ...fields } = row;
  return mosqueSchema.parse({
    ...fields,
    district: row.district ?? '',
    description: row.description ?? defaultDescription.en,
    description_ar: row.description_ar ?? defaultDescription.ar,
    aliases: buildAliases(row),
    updated_at: context.updatedAt,
    ...(is_historic && { is_historic }),
    ...(eventIds.length > 0 && { event_ids: eventIds }),
  });
}
