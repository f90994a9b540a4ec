import { join } from 'node:path';
import { z } from 'zod';
import { contentVersionSchema } from '../../../src/core/content/contentSchema';
import { validateRecords, type ReadResult } from './sourceRecord';
import { readTextFile } from './textFile';
import { parseYamlDocument } from './yamlDocument';

const VERSION_FILE = 'version.json';

const versionFileSchema = z.strictObject({
  version: contentVersionSchema.shape.version,
  updated_at: z.iso.datetime('must be a date and time, such as 2027-01-10T00:00:00.000Z'),
});

export function readVersionFile(contentDirectory: string): ReadResult<z.infer<typeof versionFileSchema>> {
  // JSON is a subset of YAML, whose parser reports line numbers.
  const document = readTextFile(join(contentDirectory, VERSION_FILE), VERSION_FILE, parseYamlDocument);
  return validateRecords(document, versionFileSchema);
}
