import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { journeySchema, type Journey } from '../../../src/core/content/contentSchema';
import { arabicTextSchema, englishTextSchema, idSchema } from './fieldSchemas';
import { validateRecords, type FieldPath, type ReadResult } from './sourceRecord';
import { readTextFile } from './textFile';
import { parseYamlDocument } from './yamlDocument';

const JOURNEYS_FILE = 'journeys.yaml';
const MIN_STOP_COUNT = 2;

const journeyListSchema = z.array(
  z.strictObject({
    id: idSchema,
    title_en: englishTextSchema,
    title_ar: arabicTextSchema,
    summary_en: englishTextSchema,
    summary_ar: arabicTextSchema,
    illustration: journeySchema.shape.illustration,
    event_ids: z.array(idSchema).min(MIN_STOP_COUNT),
  }),
);

/** Returns one record per journey. The file is optional. */
export function readJourneyFile(contentDirectory: string): ReadResult<Journey> {
  const filePath = join(contentDirectory, JOURNEYS_FILE);
  if (!existsSync(filePath)) return { records: [], problems: [] };

  const lists = validateRecords(readTextFile(filePath, JOURNEYS_FILE, parseYamlDocument), journeyListSchema);
  const records = lists.records.flatMap((list) =>
    list.value.map((value, index) => ({
      value,
      locateField: (path: FieldPath) => list.locateField([index, ...path]),
    })),
  );
  return { records, problems: lists.problems };
}
