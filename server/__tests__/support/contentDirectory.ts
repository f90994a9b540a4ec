import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { stringify } from 'yaml';
import { FIRST_TIMESTAMP } from './fixtures';

export function writeEventFile(contentDirectory, id, sortOrder, overrides = {}) {
  const event = {
    sort_order: sortOrder,
    category: 'life_event',
    era: 'early_call',
    site: 'kaaba',
    title_en: `Event ${sortOrder}`,
    title_ar: `الحدث ${sortOrder}`,
    hijri_text_en: 'Before the Hijra',
    hijri_text_ar: 'قبل الهجرة',
    greg_text_en: 'About 610',
    greg_text_ar: 'نحو 610',
    body_en: `Body ${sortOrder}`,
    body_ar: `النص ${sortOrder}`,
    sources: [{ collection: 'bukhari', reference: '3', search_phrase: 'أول ما بدئ' }],
    ...overrides,
  };
  writeFileSync(path.join(contentDirectory, 'events', `${id}.yaml`), stringify(event));
}

/** Writes valid content at version 1: the events `first` and `second`, one site and one mosque. */
export function writeContentDirectory(contentDirectory) {
  mkdirSync(path.join(contentDirectory, 'events'), { recursive: true });
  const files = {
    'version.json': JSON.stringify({ version: 1, updated_at: FIRST_TIMESTAMP }),
    'sites.csv':
      'id,name_en,name_ar,lat,lng,location_certainty,illustration,mosque_id,aliases,access_en,access_ar,trailhead_lat,trailhead_lng\n' +
      'kaaba,The Kaaba,الكعبة,21.4225,39.8262,known,kaaba,,,,,,\n',
    'mosques.csv':
      'id,name_en,name_ar,district,district_ar,lat,lng,osm_id,model_written,aliases,is_historic,event_ids,description,description_ar\n' +
      'jinn,Mosque of the Jinn,مسجد الجن,,,21.4334,39.8289,,,,,,A mosque.,مسجد.\n',
  };
  for (const [fileName, text] of Object.entries(files))
    writeFileSync(path.join(contentDirectory, fileName), text);
  writeEventFile(contentDirectory, 'first', 1);
  writeEventFile(contentDirectory, 'second', 2);
}
