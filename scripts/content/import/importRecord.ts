import type { z } from 'zod';
import type { ContentProblem } from '../contentProblem';
import { describeCoordinateError, isNearMakkah, textSchema } from '../input/fieldSchemas';
import { MAX_MOSQUE_DISTANCE_KM, mosqueFieldsSchema } from '../input/mosqueTable';
import type { ReadResult } from '../input/sourceRecord';

/** The content of a file to import, as cells by column name, before validation. */
export interface ImportFile extends ReadResult<Record<string, string | undefined>> {
  skipped: ContentProblem[];
  ignoredColumns: string[];
}

// Another program's id need not be a valid id here; the merge then generates one.
const importFieldsSchema = mosqueFieldsSchema
  .omit({ event_ids: true })
  .partial({ name_en: true, name_ar: true, lat: true, lng: true })
  .extend({ id: textSchema.optional() });

export const IMPORT_COLUMNS = Object.keys(importFieldsSchema.shape);

/** Swapped coordinates are an error, since they usually affect the whole file. A distant record is only skipped. */
export const importRecordSchema = importFieldsSchema.superRefine(({ lat, lng }, context) => {
  if (lat === undefined || lng === undefined) return;
  if (!isNearMakkah({ lat: lng, lng: lat }, MAX_MOSQUE_DISTANCE_KM)) return;
  const message = describeCoordinateError({ lat, lng }, MAX_MOSQUE_DISTANCE_KM);
  context.addIssue({ code: 'custom', path: ['lat'], message });
});

export type ImportRecord = z.infer<typeof importRecordSchema>;
