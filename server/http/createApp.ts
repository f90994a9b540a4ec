import Fastify, { LogController, type FastifyInstance, type FastifyServerOptions } from 'fastify';
import type { ServerRepository } from '../repository';
import { registerContentRoutes } from './contentRoutes';
import { handleError, handleNotFound } from './errorHandler';
import { registerFeedbackRoutes } from './feedbackRoutes';

/** Per client address. A mobile carrier puts thousands of phones behind one address. */
export const DEFAULT_FEEDBACK_PER_MINUTE = 6000;
const REQUEST_TIMEOUT_MS = 30_000;

export interface AppOptions {
  feedbackPerMinute?: number;
  /** Addresses or CIDR ranges of the proxies whose `X-Forwarded-For` is trusted. */
  trustedProxies?: string[];
  logger?: FastifyServerOptions['logger'];
}

export function createApp(
  repository: ServerRepository,
  { feedbackPerMinute = DEFAULT_FEEDBACK_PER_MINUTE, trustedProxies, logger }: AppOptions = {},
): FastifyInstance {
  const app = Fastify({
    logger,
    // Fastify's request log includes the client's address.
    logController: new LogController({ disableRequestLogging: true }),
    // A request logs at most one line, so it needs no child logger of its own.
    childLoggerFactory: (parentLogger) => parentLogger,
    trustProxy: trustedProxies,
    requestTimeout: REQUEST_TIMEOUT_MS,
  });
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleNotFound);
  app.register(registerContentRoutes, { repository });
  app.register(registerFeedbackRoutes, { repository, feedbackPerMinute });
  app.get('/health', async (_request, reply) => {
    await repository.checkConnection();
    reply.header('cache-control', 'no-store');
    return { ok: true };
  });
  return app;
}
