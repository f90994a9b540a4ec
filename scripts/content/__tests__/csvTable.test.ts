import { stringify } from 'csv-stringify/sync';
import * as fc from 'fast-check';
import { buildContent } from '../buildContent';
import { parseCsvTable } from '../input/csvTable';
import { decimalCellSchema } from '../input/fieldSchemas';
import { createContentDirectory, createMosquesCsv } from './contentFixture';

const CLEAN_CSV = createMosquesCsv({});
const readMosques = (csv) => buildContent(createContentDirectory({ 'mosques.csv': csv })).payload.mosques;

test.each([
  ['a byte order mark', `\uFEFF${CLEAN_CSV}`],
  ['Windows line endings', CLEAN_CSV.replaceAll('\n', '\r\n')],
  ['semicolons and decimal commas', CLEAN_CSV.replaceAll(',', ';').replaceAll('.', ',')],
  ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
  ['Arabic-Indic digits', CLEAN_CSV.replace('21.4339', '٢١٫٤٣٣٩')],
  ['direction marks', CLEAN_CSV.replace('21.4339', '\u200F21.4339')],
  ['empty rows', CLEAN_CSV.replaceAll('\n', '\n\n,,,\n')],
  ['a title above the header', `Mosques of Makkah\n\n${CLEAN_CSV}`],
  ['capitals and spaces in the header', CLEAN_CSV.replace('name_en', ' Name EN').replace('lat', 'LATITUDE')],
])('reads a table with %s the same as a clean one', (_title, csv) => {
  expect(readMosques(csv)).toEqual(readMosques(CLEAN_CSV));
});

test('numbers rows as a spreadsheet does', () => {
  const { records } = parseCsvTable('name,lat,lng\n\n"two\nlines",1,2\nlast,1,2', 'a.csv');
  expect(records.map((record) => record.locateField([]).position)).toEqual(['row 3', 'row 4']);
});

test.each([
  ['a file without a header', '1,2', { cause: expect.stringContaining('header row') }],
  ['a repeated column', 'lat,lng,Latitude', { field: 'lat' }],
  ['a cell outside the named columns', 'lat,lng\n21,4,39,8', { position: 'row 2' }],
  ['an unclosed quotation mark', 'lat,lng\n1,2\n"1,2\n3,4', { position: 'row 3' }],
])('rejects %s', (_title, csv, expected) => {
  expect(parseCsvTable(csv, 'a.csv').problems).toMatchObject([expected]);
});

test('reads back any name and latitude with any delimiter', () => {
  const names = fc.stringMatching(/^[a-zم][a-zم,;" \n]*[a-zم]$/);
  const latitudes = fc.integer({ min: 1000, max: 90_000_000 }).map((microdegrees) => microdegrees / 1e6);
  fc.assert(
    fc.property(names, latitudes, fc.constantFrom(',', ';', '\t'), (name, lat, delimiter) => {
      const csv = stringify([{ name, lat: String(lat).replace('.', ','), lng: 1 }], { header: true, delimiter });
      const { value } = parseCsvTable(csv, 'a.csv').records[0];
      expect([value.name, decimalCellSchema.parse(value.lat)]).toEqual([name, lat]);
    }),
    { seed: 1 },
  );
});
