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

export function buildMosque(row: MosqueRow, context: MosqueContext): Mosque {
  const defaultDescription = describeMosque(row);
  return mosqueSchema.parse({
    ...row,
    district: row.district ?? '',
    description: row.description ?? defaultDescription.en,
    description_ar: row.description_ar ?? defaultDescription.ar,
    event_ids: findEventIds(row, context),
    updated_at: context.updatedAt,
  });
}
