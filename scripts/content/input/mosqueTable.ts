import { join } from 'node:path';
import { z } from 'zod';
import { parseStrictCsvTable } from './csvTable';
import {
  arabicTextSchema,
  booleanCellSchema,
  createListCellSchema,
  decimalCellSchema,
  describeCoordinateError,
  englishTextSchema,
  idSchema,
  textSchema,
} from './fieldSchemas';
import { validateRecords, type ReadResult } from './sourceRecord';
import { readTextFile } from './textFile';

export const MOSQUES_FILE = 'mosques.csv';
export const MAX_MOSQUE_DISTANCE_KM = 100;
export const OSM_ID_PATTERN = /^(node|way|relation)\/\d+$/;

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ');
}

export const mosqueFieldsSchema = z.object({
  id: idSchema,
  name_en: englishTextSchema.overwrite(collapseWhitespace),
  name_ar: arabicTextSchema.overwrite(collapseWhitespace),
  district: englishTextSchema.optional(),
  district_ar: arabicTextSchema.optional(),
  lat: decimalCellSchema,
  lng: decimalCellSchema,
  osm_id: z
    .string()
    .toLowerCase()
    .regex(OSM_ID_PATTERN, 'must be an OpenStreetMap id, such as way/112317307')
    .optional(),
  model_written: createListCellSchema(z.enum(['name_en', 'name_ar'])),
  aliases: createListCellSchema(textSchema),
  is_historic: booleanCellSchema.default(false),
  event_ids: createListCellSchema(idSchema),
  description: englishTextSchema.optional(),
  description_ar: arabicTextSchema.optional(),
});

export const MOSQUE_COLUMNS = Object.keys(mosqueFieldsSchema.shape);

const mosqueRowSchema = mosqueFieldsSchema
  .superRefine((row, context) => {
    const message = describeCoordinateError(row, MAX_MOSQUE_DISTANCE_KM);
    if (message) context.addIssue({ code: 'custom', path: ['lat'], message });
  });

export type MosqueRow = z.infer<typeof mosqueRowSchema>;

export function readMosqueTable(contentDirectory: string): ReadResult<MosqueRow> {
  return readTextFile(join(contentDirectory, MOSQUES_FILE), MOSQUES_FILE, (text, file) =>
    validateRecords(parseStrictCsvTable(text, file, MOSQUE_COLUMNS), mosqueRowSchema),
  );
}
