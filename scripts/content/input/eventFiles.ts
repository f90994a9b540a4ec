import { existsSync, readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { z } from 'zod';
import { eventSchema, sourceSchema } from '../../../src/core/content/contentSchema';
import { arabicTextSchema, englishTextSchema, idSchema, requireBoth, textSchema } from './fieldSchemas';
import { createFailure, validateRecords, type ReadResult } from './sourceRecord';
import { readTextFile } from './textFile';
import { verseReferenceSchema } from './verseSchema';
import { parseYamlDocument } from './yamlDocument';

const EVENTS_DIRECTORY = 'events';
const EVENT_EXTENSION = '.yaml';
const GRADED_COLLECTIONS = ['tirmidhi', 'abudawud'];

const citationSchema = z
  .strictObject({
    ...sourceSchema.shape,
    reference: z.string().regex(/^\d+(\/\d+)?$/, "must be a hadith number or 'volume/page', such as '3' or '2/200'"),
    search_phrase: arabicTextSchema,
  })
  .refine((source) => source.grade !== undefined || !GRADED_COLLECTIONS.includes(source.collection), {
    path: ['grade'],
    error: `is missing. A hadith from ${GRADED_COLLECTIONS.join(' or ')} needs its grade`,
  });

const eventFileSchema = z
  .strictObject({
    ...eventSchema.pick({ sort_order: true, category: true, era: true, location_certainty: true }).shape,
    site: idSchema,
    place_name_en: englishTextSchema.optional(),
    place_name_ar: arabicTextSchema.optional(),
    title_en: englishTextSchema,
    title_ar: arabicTextSchema,
    hijri_text_en: englishTextSchema,
    hijri_text_ar: arabicTextSchema,
    greg_text_en: englishTextSchema,
    greg_text_ar: arabicTextSchema,
    aliases: z.array(textSchema).default([]),
    body_en: englishTextSchema,
    body_ar: arabicTextSchema,
    caveat_en: englishTextSchema.optional(),
    caveat_ar: arabicTextSchema.optional(),
    reviewed_by: textSchema.optional(),
    sources: z.array(citationSchema).min(1),
    verses: z.array(verseReferenceSchema).optional(),
  })
  .superRefine(requireBoth('place_name_en', 'place_name_ar'))
  .superRefine(requireBoth('caveat_en', 'caveat_ar'));

export type EventFile = z.infer<typeof eventFileSchema> & { id: string };

function readEventFile(contentDirectory: string, fileName: string): ReadResult<EventFile> {
  const file = `${EVENTS_DIRECTORY}/${fileName}`;
  const id = basename(fileName, EVENT_EXTENSION);
  if (id === fileName || !idSchema.safeParse(id).success) {
    const cause = `the file's name must be small English letters and digits joined by hyphens, and end in ${EVENT_EXTENSION}, such as first-revelation.yaml`;
    return createFailure({ file, cause });
  }
  const document = readTextFile(join(contentDirectory, file), file, parseYamlDocument);
  return validateRecords(document, eventFileSchema.transform((fields) => ({ ...fields, id })));
}

export function readEventFiles(contentDirectory: string): ReadResult<EventFile> {
  const eventsDirectory = join(contentDirectory, EVENTS_DIRECTORY);
  const fileNames = existsSync(eventsDirectory) ? readdirSync(eventsDirectory) : [];
  const results = fileNames
    .filter((fileName) => !fileName.startsWith('.'))
    .sort()
    .map((fileName) => readEventFile(contentDirectory, fileName));
  if (results.length === 0) {
    return createFailure({ file: EVENTS_DIRECTORY, cause: `there are no event files in ${eventsDirectory}` });
  }
  return {
    records: results.flatMap((result) => result.records),
    problems: results.flatMap((result) => result.problems),
  };
}
