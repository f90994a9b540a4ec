import { z } from 'zod';
import { MAX_ID_LENGTH, TARGET_TYPES, type Target } from '../content/contentSchema';
import { createTextSchema, type LengthLimits } from '../text/textSchema';

export const FEEDBACK_CATEGORIES = ['addition', 'correction', 'suggestion'] as const;
export const FEEDBACK_LENGTH_LIMITS: LengthLimits = { min: 10, max: 2000 };

const identifierSchema = createTextSchema({ min: 1, max: MAX_ID_LENGTH });

/** What the user fills in. */
export const feedbackInputSchema = z.object({
  category: z.enum(FEEDBACK_CATEGORIES),
  target_type: z.enum(TARGET_TYPES).nullable().default(null),
  target_id: identifierSchema.nullable().default(null),
  text: createTextSchema(FEEDBACK_LENGTH_LIMITS),
});

/** The body of `POST /feedback`. */
export const feedbackRequestSchema = feedbackInputSchema
  .extend({ client_id: identifierSchema })
  .refine((request) => (request.target_type === null) === (request.target_id === null), {
    path: ['target_id'],
    message: 'target_type and target_id must both be set or both be null',
  });

export type FeedbackCategory = (typeof FEEDBACK_CATEGORIES)[number];
export type FeedbackInput = z.infer<typeof feedbackInputSchema>;
export type FeedbackRequest = z.infer<typeof feedbackRequestSchema>;

export function getFeedbackTarget({ target_type, target_id }: Partial<FeedbackInput>): Target | null {
  return target_type && target_id ? { target_type, target_id } : null;
}
