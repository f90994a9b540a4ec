import { basename } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import type { ContentProblem } from '../contentProblem';
import { readMosqueTable } from '../input/mosqueTable';
import { getValues, validateRecords } from '../input/sourceRecord';
import { readTextFile } from '../input/textFile';
import { parseGeoJsonFile } from './geoJsonFile';
import { importRecordSchema, type ImportFile } from './importRecord';
import { mergeMosques, type MergeOutcome } from './mergeMosques';
import { parseSpreadsheetFile } from './spreadsheetFile';
import { writeMosqueTable } from './writeMosqueTable';

const MAX_RECORD_COUNT = 5000;

export interface ImportReport {
  outcomes: MergeOutcome[];
  ignoredColumns: string[];
  isWritten: boolean;
}

type ImportResult = { report: ImportReport; problems: [] } | { report: null; problems: ContentProblem[] };

function readImportFile(filePath: string): ImportFile {
  const parseText = /\.(geo)?json$/i.test(filePath) ? parseGeoJsonFile : parseSpreadsheetFile;
  return { skipped: [], ignoredColumns: [], ...readTextFile(filePath, basename(filePath), parseText) };
}

/** Merges the CSV or GeoJSON file at `filePath` into the mosque table. Writes nothing if either has a problem. */
export function importMosques(filePath: string, contentDirectory: string, { isDryRun = false } = {}): ImportResult {
  const importFile = readImportFile(filePath);
  if (importFile.records.length > MAX_RECORD_COUNT) {
    const cause = `has ${importFile.records.length} records, and the limit is ${MAX_RECORD_COUNT}. Import a smaller area`;
    return { report: null, problems: [{ file: basename(filePath), cause }] };
  }
  const incoming = validateRecords(importFile, importRecordSchema);
  const table = readMosqueTable(contentDirectory);
  const problems = [...table.problems, ...incoming.problems];
  if (problems.length > 0) return { report: null, problems };

  const existingRows = getValues(table.records);
  const { rows, outcomes } = mergeMosques(existingRows, incoming.records);
  const isWritten = !isDryRun && !isDeepStrictEqual(rows, existingRows);
  if (isWritten) writeMosqueTable(rows, contentDirectory);

  const skipped = importFile.skipped.map((problem): MergeOutcome => ({ kind: 'skipped', problem }));
  const report = { outcomes: [...outcomes, ...skipped], ignoredColumns: importFile.ignoredColumns, isWritten };
  return { report, problems: [] };
}
