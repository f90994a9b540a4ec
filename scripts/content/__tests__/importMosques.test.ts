import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { formatProblem } from '../contentProblem';
import { formatImportReport } from '../import/formatImportReport';
import { importMosques } from '../import/importMosques';
import { readMosqueTable } from '../input/mosqueTable';
import { getValues } from '../input/sourceRecord';
import { createContentDirectory, createMosquesCsv } from './contentFixture';

const HEADER = 'name_en,name_ar,lat,lng';
const NEW_ROW = 'Al-Birr Mosque,مسجد البر,21.35,39.88';
const EXISTING_CSV = createMosquesCsv({ osm_id: 'way/1', aliases: 'Noor|Nour', is_historic: 'yes' });
const MOSQUE_TAGS = { amenity: 'place_of_worship', religion: 'muslim', 'name:en': 'Al-Birr Mosque', name: 'مسجد البر' };

function importFile(file, text, { existingCsv = EXISTING_CSV, isDryRun = false } = {}) {
  const directory = createContentDirectory({ [file]: text, 'mosques.csv': existingCsv });
  const { report, problems } = importMosques(join(directory, file), directory, { isDryRun });
  return {
    output: report ? formatImportReport(report) : problems.map(formatProblem).join('\n'),
    csv: readFileSync(join(directory, 'mosques.csv'), 'utf8'),
    rows: getValues(readMosqueTable(directory).records),
  };
}

const importCsv = (...lines) => importFile('new.csv', lines.join('\n'));

function importFeature(overrides) {
  const feature = { id: 'node/2', properties: MOSQUE_TAGS, geometry: { coordinates: [39.88, 21.35] }, ...overrides };
  return importFile('osm.geojson', JSON.stringify({ type: 'FeatureCollection', features: [feature] }));
}

describe('a spreadsheet', () => {
  test('adds a new mosque with an id made from its name', () => {
    expect(importCsv(HEADER, NEW_ROW).rows[1]).toMatchObject({ id: 'birr-mosque', name_ar: 'مسجد البر', lat: 21.35 });
  });

  test('leaves the existing rows as they were, after a byte order mark', () => {
    expect(importCsv(HEADER, NEW_ROW).csv).toContain(`\uFEFF${EXISTING_CSV}`);
  });

  test('gives a mosque of the same name elsewhere its own id', () => {
    expect(importCsv(HEADER, 'Al-Nur Mosque,مسجد النور,21.35,39.88').rows[1].id).toBe('nur-mosque-2');
  });

  test.each([
    ['my-mosque', 'my-mosque'],
    ['17', 'birr-mosque'],
    ['Row 17', 'birr-mosque'],
  ])('stores the id %s as %s', (id, expected) => {
    expect(importCsv(`id,${HEADER}`, `${id},${NEW_ROW}`).rows[1].id).toBe(expected);
  });

  test('matches a nearby mosque whose name is spelled another way', () => {
    expect(importCsv(HEADER, 'Masjid an-Nur,,21.4342,39.8262').output).toContain('already in the table: 1');
  });

  test("keeps the editor's values when the file differs", () => {
    const { csv, output } = importCsv(`id,${HEADER}`, `nur-mosque,${NEW_ROW}`);
    expect(csv).toBe(EXISTING_CSV);
    expect(output).toContain('nur-mosque: name_en, name_ar, lat, lng');
  });

  test('fills an empty cell of a matched mosque', () => {
    expect(importCsv('name,lat,lng,description', 'جامع النور,21.4339,39.8262,Old.').rows[0].description).toBe('Old.');
  });

  test("takes a district's other name from the table", () => {
    const { rows } = importCsv(`${HEADER},district_ar`, `${NEW_ROW},حي العوالي`);
    expect(rows[1]).toMatchObject({ district: 'Al-Awali', district_ar: 'العوالي' });
  });

  test('adds a repeated row once', () => {
    expect(importCsv(HEADER, NEW_ROW, NEW_ROW).rows).toHaveLength(2);
  });

  test('changes nothing when imported again', () => {
    const { csv } = importCsv(HEADER, NEW_ROW);
    expect(importFile('new.csv', `${HEADER}\n${NEW_ROW}`, { existingCsv: csv }).csv).toBe(csv);
  });

  test('points out a new mosque close to another', () => {
    expect(importCsv(HEADER, 'Al-Birr Mosque,مسجد البر,21.4344,39.8262').output).toContain('not the same mosque as nur-mosque');
  });

  test('lists the columns that were not used', () => {
    expect(importCsv(`${HEADER},phone`, NEW_ROW).output).toContain('Columns that were not used:\n  phone');
  });

  test.each([
    ['Al-Birr Mosque,,21.35,39.88', 'has no Arabic name'],
    ['Al-Birr Mosque,مسجد البر,,', 'has no usable latitude and longitude'],
    ['Quba Mosque,مسجد قباء,24.44,39.62', 'is more than 100 km from the Kaaba'],
    ['Al-Birr Mosque,مسجد البر,21.4339,39.8262', 'is at the position of nur-mosque'],
  ])('skips %s because it %s', (row, cause) => {
    expect(importCsv(HEADER, row).output).toMatch(new RegExp(`Skipped:\n  new.csv, row 2: .*${cause}`));
  });

  test.each([
    ['swapped coordinates', 'Al-Huda Mosque,مسجد الهدى,39.8,21.4', 'row 3, lat: latitude and longitude are swapped'],
    ['an invalid number', 'Al-Huda Mosque,مسجد الهدى,north,39.8', 'row 3, lat: is "north"'],
    ['too many records', `${NEW_ROW}\n`.repeat(5000), 'the limit is 5000'],
  ])('writes nothing after %s', (_title, row, expected) => {
    expect(importCsv(HEADER, NEW_ROW, row)).toMatchObject({ csv: EXISTING_CSV, output: expect.stringContaining(expected) });
  });

  test('writes nothing when the existing table has a problem', () => {
    const existingCsv = createMosquesCsv({ name_ar: '' });
    expect(importFile('new.csv', `${HEADER}\n${NEW_ROW}`, { existingCsv }).csv).toBe(existingCsv);
  });

  test('writes nothing in a dry run', () => {
    expect(importFile('new.csv', `${HEADER}\n${NEW_ROW}`, { isDryRun: true }).csv).toBe(EXISTING_CSV);
  });

  test('needs a name column', () => {
    expect(importCsv('title,lat,lng').output).toContain('needs the columns name_en and name_ar');
  });
});

describe('an OpenStreetMap export', () => {
  test('adds a point with its names and osm_id', () => {
    expect(importFeature({}).rows[1]).toMatchObject({ name_en: 'Al-Birr Mosque', name_ar: 'مسجد البر', osm_id: 'node/2' });
  });

  test('pins a building at its centre', () => {
    const ring = [[39.88, 21.35], [39.882, 21.35], [39.882, 21.352], [39.88, 21.35]];
    expect(importFeature({ geometry: { coordinates: [ring] } }).rows[1]).toMatchObject({ lat: 21.351, lng: 39.881 });
  });

  test('recognises a mosque that the editor renamed and moved by its osm_id', () => {
    expect(importFeature({ id: 'way/1' }).csv).toBe(EXISTING_CSV);
  });

  test.each([
    ['a shop', { properties: { shop: 'bakery' } }, 'is not tagged as a mosque'],
    ['the Kaaba', { properties: { ...MOSQUE_TAGS, 'name:en': 'Kaaba' } }, '"Kaaba" is not a mosque of its own'],
    ['a mosque named only "Masjid"', { properties: { building: 'mosque', name: 'Masjid' } }, 'has no name'],
    ['a feature without geometry', { geometry: null }, 'has no usable latitude and longitude'],
  ])('skips %s', (_title, overrides, cause) => {
    expect(importFeature(overrides).output).toContain(`osm.geojson, node/2: ${cause}`);
  });

  test('is rejected when truncated', () => {
    expect(importFile('osm.geojson', '{"type": "Feat').output).toContain('is not a complete GeoJSON file');
  });
});
