import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import type { z } from 'zod';
import { feedbackRequestSchema } from '../../src/core/feedback/feedbackSchema';
import type { ServerRepository } from '../repository';
import { HttpError } from './errorHandler';

/** Holds the longest valid request even when every character is a 12-byte JSON escape. */
const MAX_BODY_BYTES = 32 * 1024;

interface FeedbackRouteOptions {
  repository: ServerRepository;
  feedbackPerMinute: number;
}

function formatIssues(error: z.ZodError): string {
  return error.issues.map((issue) => `${issue.path.join('.') || 'body'}: ${issue.message}`).join('; ');
}

export async function registerFeedbackRoutes(
  app: FastifyInstance,
  { repository, feedbackPerMinute }: FeedbackRouteOptions,
): Promise<void> {
  app.removeContentTypeParser('text/plain');
  await app.register(rateLimit, {
    max: feedbackPerMinute,
    timeWindow: '1 minute',
    // The app treats every 4xx as final, so 429 would mark a valid message as failed.
    errorResponseBuilder: () => new HttpError(503, 'Rate limit exceeded'),
  });

  app.post('/feedback', { bodyLimit: MAX_BODY_BYTES }, async (request) => {
    const result = feedbackRequestSchema.safeParse(request.body);
    if (!result.success) throw new HttpError(400, formatIssues(result.error));
    await repository.saveFeedback(result.data);
    return { ok: true };
  });
}
