import { renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { stringify } from 'csv-stringify/sync';
import { LIST_SEPARATOR } from '../input/fieldSchemas';
import { MOSQUE_COLUMNS, MOSQUES_FILE, type MosqueRow } from '../input/mosqueTable';

export function writeMosqueTable(rows: MosqueRow[], contentDirectory: string): void {
  const text = stringify(rows, {
    // Excel reads a file without a byte order mark in the system's legacy encoding.
    bom: true,
    header: true,
    columns: MOSQUE_COLUMNS,
    cast: {
      boolean: (value) => (value ? 'yes' : ''),
      object: (list) => Object.values(list).join(LIST_SEPARATOR),
    },
  });
  // The rename is atomic, so an interrupted import leaves the old table whole.
  const temporaryPath = join(contentDirectory, `.${MOSQUES_FILE}.tmp`);
  writeFileSync(temporaryPath, text);
  renameSync(temporaryPath, join(contentDirectory, MOSQUES_FILE));
}
