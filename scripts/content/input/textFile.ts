import { isUtf8 } from 'node:buffer';
import { readFileSync, statSync } from 'node:fs';
import { MAX_PAYLOAD_BYTES } from '../../../src/core/content/contentSchema';
import { createFailure, type ReadResult } from './sourceRecord';

const ENCODING_CAUSE =
  'is not saved in the UTF-8 encoding. Save it again as "CSV UTF-8" in Excel, or as "UTF-8" in a text editor';

/** Reads the UTF-8 file at `filePath` with `parseText`. `file` is its name in problems. */
export function readTextFile<Result extends ReadResult<unknown>>(filePath: string, file: string, parseText: (text: string, file: string) => Result): Result | ReadResult<never> {
  const stats = statSync(filePath, { throwIfNoEntry: false });
  if (!stats?.isFile()) return createFailure({ file, cause: `there is no file at ${filePath}` });
  if (stats.size > MAX_PAYLOAD_BYTES) {
    return createFailure({ file, cause: `is larger than the limit of ${MAX_PAYLOAD_BYTES / 2 ** 20} MB` });
  }
  const bytes = readFileSync(filePath);
  if (!isUtf8(bytes)) return createFailure({ file, cause: ENCODING_CAUSE });
  return parseText(new TextDecoder().decode(bytes), file);
}
