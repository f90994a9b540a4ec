import { siteSchema, type Site } from '../../../src/core/content/contentSchema';
import type { SiteRow } from '../input/siteTable';

export function buildSite(row: SiteRow): Site {
  if (row.access_en === undefined) return siteSchema.parse(row);

  const trailhead = { lat: row.trailhead_lat, lng: row.trailhead_lng };
  const access = {
    note_en: row.access_en,
    note_ar: row.access_ar,
    ...(trailhead.lat !== undefined && { trailhead }),
  };
  return siteSchema.parse({ ...row, access });
}
