import {
  eventSchema,
  LOCATION_CERTAINTIES,
  type BiographyEvent,
  type LocationCertainty,
} from '../../../src/core/content/contentSchema';
import type { EventFile } from '../input/eventFiles';
import type { SiteRow } from '../input/siteTable';
import { lowercaseArticle } from './placeNames';

function selectLowerCertainty(first: LocationCertainty, second: LocationCertainty = first): LocationCertainty {
  return LOCATION_CERTAINTIES.indexOf(second) > LOCATION_CERTAINTIES.indexOf(first) ? second : first;
}

export function buildEvent(file: EventFile, site: SiteRow, updatedAt: string): BiographyEvent {
  const certainty = selectLowerCertainty(site.location_certainty, file.location_certainty);
  const defaultPlaceName =
    certainty === 'unknown'
      ? { en: `Somewhere in ${lowercaseArticle(site.name_en)}`, ar: `في موضع ما ب${site.name_ar}` }
      : { en: site.name_en, ar: site.name_ar };

  // Parsing drops the keys that only the file has.
  return eventSchema.parse({
    ...file,
    lat: site.lat,
    lng: site.lng,
    site_id: site.id,
    location_certainty: certainty,
    place_name: file.place_name_en ?? defaultPlaceName.en,
    place_name_ar: file.place_name_ar ?? defaultPlaceName.ar,
    hijri_text: file.hijri_text_en,
    greg_text: file.greg_text_en,
    aliases: [...new Set([...file.aliases, ...site.aliases])],
    updated_at: updatedAt,
  });
}
