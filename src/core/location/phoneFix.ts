import { z } from 'zod';
import { coordinatesSchema } from '../geo/coordinates';
import { computeDistanceMeters } from '../geo/greatCircle';
import { isSupportedTimeZone } from '../time/timeZone';

const MOVEMENT_THRESHOLD_M = 50;

export const storedFixSchema = coordinatesSchema.extend({
  accuracy_m: z.number().min(0),
  /** The phone's zone at `captured_at`. */
  tz: z.string().refine(isSupportedTimeZone),
  /** Epoch milliseconds. */
  captured_at: z.number(),
  /** Set when the user answers that they are still at this position. */
  confirmation: z.object({ confirmed_at: z.number(), phone_tz: z.string() }).optional(),
});

export type StoredFix = z.infer<typeof storedFixSchema>;

export interface PhoneFix extends StoredFix {
  source: 'gps' | 'cached';
}

/** Whether `next` differs enough from `previous` to recompute distances and prayer times. */
export function isSignificantChange(previous: PhoneFix | null, next: PhoneFix): boolean {
  if (!previous || previous.source !== next.source || previous.tz !== next.tz) return true;
  return computeDistanceMeters(previous, next) > MOVEMENT_THRESHOLD_M;
}
