import { parseCsvTable, type CsvRow } from '../input/csvTable';
import { IMPORT_COLUMNS, type ImportFile } from './importRecord';
import { selectNames } from './mosqueNames';

const NAME_COLUMNS = ['name', 'name_en', 'name_ar'];

function convertRow(row: CsvRow): Record<string, string | undefined> {
  return { ...selectNames([row.name]), ...row, district_ar: row.district_ar?.replace(/^حي\s+/, '') };
}

export function parseSpreadsheetFile(text: string, file: string): ImportFile {
  const { columns, records, problems } = parseCsvTable(text, file);
  if (columns.length > 0 && !columns.some((column) => NAME_COLUMNS.includes(column))) {
    problems.push({ file, cause: 'the header row needs the columns name_en and name_ar' });
  }
  return {
    records: records.map((record) => ({ ...record, value: convertRow(record.value) })),
    problems,
    skipped: [],
    ignoredColumns: columns.filter((column) => ![...IMPORT_COLUMNS, ...NAME_COLUMNS].includes(column)),
  };
}
