import { buildContent } from '../buildContent';
import { createContentDirectory, createEventYaml, createMosquesCsv, createSitesCsv } from './contentFixture';

const buildPayload = (files) => buildContent(createContentDirectory(files)).payload;
const buildEvent = (overrides, files = {}) =>
  buildPayload({ 'events/call.yaml': createEventYaml(overrides), ...files }).events[0];
const buildMosque = (overrides) => buildPayload({ 'mosques.csv': createMosquesCsv(overrides) }).mosques[0];
const buildVerse = (surah, ayah) =>
  buildEvent({ verses: [{ surah, ayah, relation: 'related', meaning_en: 'Meaning.' }] }).verses[0];

test("builds the project's own content without a problem", () => {
  expect(buildContent('content').problems).toEqual([]);
});

test('takes the version and updated_at from version.json', () => {
  const record = { updated_at: '2027-01-10T00:00:00.000Z' };
  expect(buildPayload()).toMatchObject({ version: 3, events: [record], mosques: [record] });
});

describe('events', () => {
  test('take their coordinates and place names from the site', () => {
    expect(buildEvent()).toMatchObject({ id: 'call', lat: 21.4218, lng: 39.8274, place_name: 'Al-Safa', place_name_ar: 'الصفا' });
  });

  test('are in sort_order', () => {
    const { events } = buildPayload({ 'events/earlier.yaml': createEventYaml({ sort_order: 5 }) });
    expect(events.map((event) => event.id)).toEqual(['earlier', 'call']);
  });

  test.each([
    [undefined, 'traditional'],
    ['known', 'traditional'],
    ['approximate', 'approximate'],
  ])('take the lower certainty: %s at a traditional site is %s', (certainty, expected) => {
    expect(buildEvent({ location_certainty: certainty }).location_certainty).toBe(expected);
  });

  test('name only the region when the location is unknown', () => {
    const files = { 'sites.csv': createSitesCsv({ name_en: 'Makkah', name_ar: 'مكة المكرمة' }) };
    expect(buildEvent({ location_certainty: 'unknown' }, files)).toMatchObject({
      place_name: 'Somewhere in Makkah',
      place_name_ar: 'في موضع ما بمكة المكرمة',
    });
  });

  test('prefer their own place names', () => {
    expect(buildEvent({ place_name_en: 'The coast', place_name_ar: 'الساحل' })).toMatchObject({ place_name: 'The coast', place_name_ar: 'الساحل' });
  });

  test("add the site's aliases without repeats", () => {
    const files = { 'sites.csv': createSitesCsv({ aliases: 'Safaa | Mecca' }) };
    expect(buildEvent({ aliases: ['Mecca'] }, files).aliases).toEqual(['Mecca', 'Safaa']);
  });

  test('keep reviewed_by', () => {
    expect(buildEvent({ reviewed_by: 'A. Scholar' }).reviewed_by).toBe('A. Scholar');
  });
});

describe('verses', () => {
  test('get the text of a first ayah without the basmala', () => {
    expect(buildVerse(96, 1).text_ar.replace(/\p{M}/gu, '')).toBe('ٱقرأ بٱسم ربك ٱلذى خلق');
  });

  test("get the surah's names with an unassimilated article", () => {
    expect(buildVerse(53, 1)).toMatchObject({ surah_name_en: 'Al-Najm', surah_name_ar: 'النجم' });
  });
});

describe('sites', () => {
  test('are left out when no event uses them', () => {
    const { sites } = buildPayload({ 'sites.csv': createSitesCsv({}, { id: 'unused' }) });
    expect(sites.map((site) => site.id)).toEqual(['safa']);
  });

  test('carry their access note and trailhead', () => {
    const row = { access_en: 'Steep.', access_ar: 'شديد.', trailhead_lat: '21.4', trailhead_lng: '39.8' };
    expect(buildPayload({ 'sites.csv': createSitesCsv(row) }).sites[0].access).toEqual({
      note_en: 'Steep.',
      note_ar: 'شديد.',
      trailhead: { lat: 21.4, lng: 39.8 },
    });
  });
});

describe('mosques', () => {
  test('link to their own events and those at their site, in story order', () => {
    const { mosques } = buildPayload({
      'sites.csv': createSitesCsv({ mosque_id: 'nur-mosque' }, { id: 'other' }),
      'mosques.csv': createMosquesCsv({ event_ids: 'later' }),
      'events/later.yaml': createEventYaml({ sort_order: 20, site: 'other' }),
    });
    expect(mosques[0].event_ids).toEqual(['call', 'later']);
  });

  test('do not link to an event whose location is unknown', () => {
    const { mosques } = buildPayload({
      'sites.csv': createSitesCsv({ mosque_id: 'nur-mosque' }),
      'events/call.yaml': createEventYaml({ location_certainty: 'unknown' }),
    });
    expect(mosques[0].event_ids).toEqual([]);
  });

  test('state the district, distance and direction when the description is blank', () => {
    expect(buildMosque({})).toMatchObject({
      description: 'A mosque in the al-Awali district, about 1.3 km north of al-Masjid al-Haram in a straight line.',
      description_ar: 'مسجد في حي العوالي، يقع إلى الشمال من المسجد الحرام، على بُعد نحو 1.3 كم في خط مستقيم.',
    });
  });

  test('are described without a district when they have none', () => {
    expect(buildMosque({ district: '', district_ar: '' }).description).toMatch(/^A mosque about 1\.3 km north/);
  });

  test('are described in metres under 1 km', () => {
    expect(buildMosque({ lat: '21.4180' }).description).toContain('about 500 m south');
  });

  test("keep the editor's description", () => {
    expect(buildMosque({ description: 'An old mosque.' }).description).toBe('An old mosque.');
  });
});
