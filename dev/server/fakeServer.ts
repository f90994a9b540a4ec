import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { createApp } from '../../server/http/createApp';
import { HttpError } from '../../server/http/errorHandler';
import type { ContentPayload } from '../../src/core/content/contentSchema';
import { createContentVariant } from './contentVariants';
import { CONTENT_MODES, RESPONSE_FAULTS, type FaultInjection } from './faultInjection';
import { createInMemoryRepository } from './inMemoryRepository';

const FAULTY_ROUTE_PATTERN = /^\/(content|feedback)/;

const faultUpdateSchema = z
  .strictObject({ content: z.enum(CONTENT_MODES), response: z.enum(RESPONSE_FAULTS) })
  .partial();

/** Creates the production routes over an in-memory repository, plus the `/dev` routes that inject faults. */
export function createFakeServer(getBundledPayload: () => ContentPayload): FastifyInstance {
  let faults: FaultInjection = { content: 'current', response: 'none' };
  const repository = createInMemoryRepository(() =>
    createContentVariant(getBundledPayload(), faults.content),
  );
  const app = createApp(repository);

  app.register(cors, { methods: ['GET', 'POST', 'PUT'] });

  app.addHook('preHandler', async (request, reply) => {
    if (faults.response === 'none' || !FAULTY_ROUTE_PATTERN.test(request.url)) return;
    if (faults.response !== 'timeout') throw new HttpError(Number(faults.response), 'Injected fault');
    // A hijacked request gets no response until the client disconnects.
    reply.hijack();
  });
  // A version's body changes here whenever content/ is edited, so the browser must not cache it.
  app.addHook('onSend', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  app.addHook('preClose', async () => app.server.closeAllConnections());

  app.get('/dev/faults', async () => faults);
  app.put('/dev/faults', async (request) => {
    const result = faultUpdateSchema.safeParse(request.body);
    if (!result.success) throw new HttpError(400, z.prettifyError(result.error));
    faults = { ...faults, ...result.data };
    return faults;
  });
  app.get('/dev/feedback', async () => repository.listFeedback());
  return app;
}
