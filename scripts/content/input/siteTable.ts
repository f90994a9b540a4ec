import { join } from 'node:path';
import { z } from 'zod';
import { ILLUSTRATIONS, LOCATION_CERTAINTIES } from '../../../src/core/content/contentSchema';
import { parseStrictCsvTable } from './csvTable';
import {
  arabicTextSchema,
  createListCellSchema,
  decimalCellSchema,
  describeCoordinateError,
  englishTextSchema,
  idSchema,
  requireBoth,
  textSchema,
} from './fieldSchemas';
import { validateRecords, type ReadResult } from './sourceRecord';
import { readTextFile } from './textFile';

export const SITES_FILE = 'sites.csv';

/** Reaches Busra and Jerusalem, and is short of any site's swapped coordinates. */
const MAX_SITE_DISTANCE_KM = 1500;

const siteRowSchema = z
  .object({
    id: idSchema,
    name_en: englishTextSchema,
    name_ar: arabicTextSchema,
    lat: decimalCellSchema,
    lng: decimalCellSchema,
    location_certainty: z.string().toLowerCase().pipe(z.enum(LOCATION_CERTAINTIES)),
    illustration: z.string().toLowerCase().pipe(z.enum(ILLUSTRATIONS)),
    mosque_id: idSchema.optional(),
    aliases: createListCellSchema(textSchema),
    access_en: englishTextSchema.optional(),
    access_ar: arabicTextSchema.optional(),
    trailhead_lat: decimalCellSchema.optional(),
    trailhead_lng: decimalCellSchema.optional(),
  })
  .superRefine(requireBoth('access_en', 'access_ar'))
  .superRefine(requireBoth('trailhead_lat', 'trailhead_lng'))
  .superRefine((row, context) => {
    const addProblem = (field: string, message: string | undefined): void => {
      if (message) context.addIssue({ code: 'custom', path: [field], message });
    };
    addProblem('lat', describeCoordinateError(row, MAX_SITE_DISTANCE_KM));
    const { trailhead_lat: lat, trailhead_lng: lng } = row;
    if (lat === undefined || lng === undefined) return;
    addProblem('trailhead_lat', describeCoordinateError({ lat, lng }, MAX_SITE_DISTANCE_KM));
    if (!row.access_en) addProblem('access_en', 'is missing. A site with a trailhead needs a note on the climb');
  });

export type SiteRow = z.infer<typeof siteRowSchema>;

export function readSiteTable(contentDirectory: string): ReadResult<SiteRow> {
  return readTextFile(join(contentDirectory, SITES_FILE), SITES_FILE, (text, file) =>
    validateRecords(parseStrictCsvTable(text, file, Object.keys(siteRowSchema.shape)), siteRowSchema),
  );
}
