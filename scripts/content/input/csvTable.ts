import { CsvError, parse } from 'csv-parse/sync';
import type { ContentProblem } from '../contentProblem';
import { createFailure, type ReadResult } from './sourceRecord';

/** The non-empty cells of a row, by column name. */
export type CsvRow = Record<string, string>;

interface CsvTable extends ReadResult<CsvRow> {
  columns: string[];
}

interface Header {
  delimiter: string;
  rowIndex: number;
  columns: string[];
}

const DELIMITERS = [',', ';', '\t'];
const MAX_HEADER_ROW = 10;
const COLUMN_SYNONYMS = new Map([
  ['latitude', 'lat'],
  ['longitude', 'lng'],
  ['long', 'lng'],
  ['lon', 'lng'],
  ['english_name', 'name_en'],
  ['arabic_name', 'name_ar'],
  ['district_en', 'district'],
  ['description_en', 'description'],
]);

/** Trims a cell, and removes the invisible direction marks that Arabic spreadsheets insert. */
export function cleanCell(cell: string): string {
  return cell
    .normalize('NFC')
    .replace(/[\p{Bidi_Control}\u200B]/gu, '')
    .replaceAll('\u00A0', ' ')
    .replace(/\r\n?/g, '\n')
    .trim();
}

function normalizeColumnName(cell: string): string {
  const name = cell.toLowerCase().replace(/[\s-]+/g, '_');
  return COLUMN_SYNONYMS.get(name) ?? name;
}

function parseRows(text: string, options: { delimiter: string; to?: number; skip_records_with_error?: boolean }): string[][] {
  const rows: string[][] = parse(text, {
    ...options,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
  });
  return rows.map((cells) => cells.map(cleanCell));
}

/** Every table has coordinates, so the header is the first row that some delimiter splits into `lat` and `lng`. */
function findHeader(text: string): Header | undefined {
  for (const delimiter of DELIMITERS) {
    const rows = parseRows(text, { delimiter, to: MAX_HEADER_ROW, skip_records_with_error: true });
    for (const [rowIndex, cells] of rows.entries()) {
      const columns = cells.map(normalizeColumnName);
      if (columns.includes('lat') && columns.includes('lng')) return { delimiter, rowIndex, columns };
    }
  }
  return undefined;
}

function convertRows(rows: string[][], { columns, rowIndex: headerIndex }: Header, file: string): CsvTable {
  const table: CsvTable = { columns: columns.filter(Boolean), records: [], problems: [] };
  for (const [rowIndex, cells] of rows.entries()) {
    const position = `row ${rowIndex + 1}`;
    const entries = cells.map((cell, index) => [columns[index], cell]).filter(([, cell]) => cell);
    if (rowIndex <= headerIndex || entries.length === 0) continue;

    const unnamedEntry = entries.find(([column]) => !column);
    if (unnamedEntry) {
      const cause = `"${unnamedEntry[1]}" is in a column that has no name. A value that contains the separator needs "double quotes" around it`;
      table.problems.push({ file, position, cause });
    } else {
      table.records.push({
        value: Object.fromEntries(entries),
        locateField: (path) => ({ file, position, field: path[0]?.toString() }),
      });
    }
  }
  return table;
}

function createTableFailure(problem: ContentProblem): CsvTable {
  return { ...createFailure(problem), columns: [] };
}

/** Parses CSV as spreadsheets save it. Row numbers are those that a spreadsheet shows. */
export function parseCsvTable(text: string, file: string): CsvTable {
  const header = findHeader(text);
  if (!header) {
    const cause = `none of the first ${MAX_HEADER_ROW} rows is a header row with the columns lat and lng`;
    return createTableFailure({ file, cause });
  }
  const repeatedColumn = header.columns.find((name, index) => name && header.columns.indexOf(name) < index);
  if (repeatedColumn) {
    return createTableFailure({ file, field: repeatedColumn, cause: 'two columns have this name. Remove one' });
  }
  try {
    return convertRows(parseRows(text, { delimiter: header.delimiter }), header, file);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const position = `row ${Number(error.records) + 1}`;
    return createTableFailure({ file, position, cause: 'a quotation mark (") is opened but not closed' });
  }
}

/** Parses a table that must have exactly `expectedColumns`, in any order. */
export function parseStrictCsvTable(text: string, file: string, expectedColumns: string[]): ReadResult<CsvRow> {
  const table = parseCsvTable(text, file);
  if (table.columns.length === 0) return table;

  const unknownCause = `is not a known column. The columns are: ${expectedColumns.join(', ')}`;
  const problems = [
    ...table.columns
      .filter((column) => !expectedColumns.includes(column))
      .map((field) => ({ file, field, cause: unknownCause })),
    ...expectedColumns
      .filter((column) => !table.columns.includes(column))
      .map((field) => ({ file, field, cause: 'this column is missing from the header row' })),
  ];
  return problems.length > 0 ? { records: [], problems } : table;
}
