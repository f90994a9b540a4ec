import { z } from 'zod';
import { MAX_ID_LENGTH, requiredTextSchema } from '../../../src/core/content/contentSchema';
import { convertToWesternDigits, hasArabicLetter } from '../../../src/core/text/arabicScript';
import { KAABA_COORDINATES, type Coordinates } from '../../../src/core/geo/coordinates';
import { computeDistanceMeters } from '../../../src/core/geo/greatCircle';

export const LIST_SEPARATOR = '|';

const LATIN_LETTER = /[A-Za-z]/;
/** Question marks, replacement characters, or UTF-8 Arabic decoded as Windows-1252 or Windows-1256. */
const DAMAGED_TEXT = /\?{3}|\uFFFD|(?:[ØÙ][^\s\w]){2}|(?:[طظ][§±³¬¯¨©…†„]){2}/;

export function hasLatinLetter(text: string): boolean {
  return LATIN_LETTER.test(text);
}

export const idSchema = z
  .string()
  .max(MAX_ID_LENGTH)
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'must be small English letters and digits joined by hyphens, such as cave-of-hira');

export const textSchema = requiredTextSchema
  .trim()
  .refine((text) => !/[^\P{Cc}\n\t]/u.test(text), 'contains an invisible control character. Type the text again')
  .refine((text) => !/^[=+@-]/.test(text), 'must not start with =, +, - or @, which a spreadsheet runs as a formula')
  .refine((text) => !DAMAGED_TEXT.test(text), {
    error:
      'was damaged by a wrong encoding when the file was opened or saved. Go back to an undamaged copy, and save it as UTF-8 ("CSV UTF-8" in Excel)',
    abort: true,
  });

export const arabicTextSchema = textSchema.refine(hasArabicLetter, 'must be written in Arabic');
export const englishTextSchema = textSchema.refine(hasLatinLetter, 'must be written in English');

function normalizeDecimal(cell: string): string {
  return convertToWesternDigits(cell)
    .replace(/[,٫،]/, '.')
    .replace(/^'|°$/g, '');
}

export const decimalCellSchema = z
  .string()
  .refine((cell) => /^[+-]?\d+(\.\d+)?$/.test(normalizeDecimal(cell)), {
    error: (issue) => `is "${String(issue.input)}", but must be a number in decimal degrees, such as 21.4225`,
    abort: true,
  })
  .transform((cell) => Number(normalizeDecimal(cell)));

export const booleanCellSchema = z.stringbool({
  truthy: ['yes', 'true', '1', 'نعم'],
  falsy: ['no', 'false', '0', 'لا'],
  error: 'must be yes, no or empty',
});

export function createListCellSchema<Item>(itemSchema: z.ZodType<Item, string>): z.ZodType<Item[]> {
  return z
    .string()
    .default('')
    .transform((cell) => cell.split(LIST_SEPARATOR).map((item) => item.trim()).filter(Boolean))
    .pipe(z.array(itemSchema));
}

/** Creates a refinement that requires both of two fields or neither. */
export function requireBoth<Field extends string>(
  ...fields: [Field, Field]
): (value: Partial<Record<Field, unknown>>, context: z.RefinementCtx) => void {
  return (value, context) => {
    const [missingField, ...others] = fields.filter((field) => value[field] === undefined);
    if (missingField === undefined || others.length > 0) return;
    const message = `is missing. Fill in both ${fields.join(' and ')}, or neither`;
    context.addIssue({ code: 'custom', path: [missingField], message });
  };
}

export function isNearMakkah ({ lat, lng }: Coordinates, maxDistanceKm: number): boolean {
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  return isInRange && computeDistanceMeters(KAABA_COORDINATES, { lat, lng }) <= maxDistanceKm * 1000;
}

/** Returns why `lat` and `lng` are not within `maxDistanceKm` of the Kaaba, or undefined when they are. */
export function describeCoordinateError({ lat, lng }: Coordinates, maxDistanceKm: number): string | undefined {
  if (isNearMakkah({ lat, lng }, maxDistanceKm)) return undefined;
  return isNearMakkah({ lat: lng, lng: lat }, maxDistanceKm)
    ? `latitude and longitude are swapped: the latitude should be ${lng} and the longitude ${lat}`
    : `latitude ${lat}, longitude ${lng} is more than ${maxDistanceKm} km from the Kaaba (21.4225, 39.8262)`;
}
