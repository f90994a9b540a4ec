import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { stringify as stringifyCsv } from 'csv-stringify/sync';
import { stringify as stringifyYaml } from 'yaml';
import { MOSQUE_COLUMNS } from '../input/mosqueTable';

const SITE_COLUMNS =
  'id,name_en,name_ar,lat,lng,location_certainty,illustration,mosque_id,aliases,access_en,access_ar,trailhead_lat,trailhead_lng';

const MOSQUE = {
  id: 'nur-mosque',
  name_en: 'Al-Nur Mosque',
  name_ar: 'مسجد النور',
  district: 'Al-Awali',
  district_ar: 'العوالي',
  lat: '21.4339',
  lng: '39.8262',
};

const SITE = {
  id: 'safa',
  name_en: 'Al-Safa',
  name_ar: 'الصفا',
  lat: '21.4218',
  lng: '39.8274',
  location_certainty: 'traditional',
  illustration: 'kaaba',
};

const EVENT = {
  sort_order: 10,
  category: 'life_event',
  era: 'early_call',
  site: 'safa',
  title_en: 'The call',
  title_ar: 'النداء',
  hijri_text_en: 'c. 10 BH',
  hijri_text_ar: 'نحو 10 قبل الهجرة',
  greg_text_en: 'c. 613 CE',
  greg_text_ar: 'نحو 613 م',
  body_en: 'The story.\n',
  body_ar: 'الخبر.\n',
  sources: [{ collection: 'bukhari', reference: '4770', search_phrase: 'صعد النبي على الصفا' }],
};

export const createEventYaml = (overrides = {}) => stringifyYaml({ ...EVENT, ...overrides });

export const createMosquesCsv = (...overrides) =>
  stringifyCsv(overrides.map((row) => ({ ...MOSQUE, ...row })), { header: true, columns: MOSQUE_COLUMNS });

export const createSitesCsv = (...overrides) =>
  stringifyCsv(overrides.map((row) => ({ ...SITE, ...row })), { header: true, columns: SITE_COLUMNS.split(',') });

const temporaryDirectories = [];

afterEach(() => {
  for (const directory of temporaryDirectories.splice(0)) rmSync(directory, { recursive: true });
});

/** Creates a valid content directory with one event, site and mosque. `files` adds or replaces files; null omits one. */
export function createContentDirectory(files = {}) {
  const directory = mkdtempSync(join(tmpdir(), 'content-'));
  temporaryDirectories.push(directory);
  const allFiles = {
    'version.json': JSON.stringify({ version: 3, updated_at: '2027-01-10T00:00:00.000Z' }),
    'events/call.yaml': createEventYaml(),
    'mosques.csv': createMosquesCsv({}),
    'sites.csv': createSitesCsv({}),
    ...files,
  };
  for (const [file, content] of Object.entries(allFiles).filter(([, content]) => content !== null)) {
    mkdirSync(dirname(join(directory, file)), { recursive: true });
    writeFileSync(join(directory, file), content);
  }
  return directory;
}
