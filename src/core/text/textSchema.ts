import { z } from 'zod';

/** Counts code points after trimming, so that an emoji is one character on the phone and on the server. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

export interface LengthLimits {
  min: number;
  max: number;
}

/** Creates the schema of a user's free text. The parsed value is trimmed. */
export function createTextSchema({ min, max }: LengthLimits): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => countCharacters(text) >= min, `must have at least ${min} characters`)
    .refine((text) => countCharacters(text) <= max, `must have at most ${max} characters`)
    .refine((text) => !text.includes('\0'), 'must not contain a NUL character');
}
