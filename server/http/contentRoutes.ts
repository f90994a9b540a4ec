import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyInstance } from 'fastify';
import type { ContentVersion } from '../../src/core/content/contentSchema';
import { CONTENT_ENCODINGS, FIRST_BUNDLED_VERSION } from '../publishing/release';
import type { ServerRepository } from '../repository';
import { HttpError } from './errorHandler';

/** No phone holds an older version, so none tries to download this one. */
const VERSION_BEFORE_FIRST_RELEASE: ContentVersion = { version: FIRST_BUNDLED_VERSION, item_count: 0 };
/** Nine digits fit PostgreSQL's integer type. */
const VERSION_PATTERN = /^[1-9]\d{0,8}$/;

const VERSION_RESPONSE_SCHEMA = {
  200: { type: 'object', properties: { version: { type: 'integer' }, item_count: { type: 'integer' } } },
};

export async function registerContentRoutes(
  app: FastifyInstance,
  { repository }: { repository: ServerRepository },
): Promise<void> {
  app.get('/content/version', { schema: { response: VERSION_RESPONSE_SCHEMA } }, async (_request, reply) => {
    const latestVersion = await repository.findLatestVersion();
    reply.header('cache-control', 'public, max-age=0, s-maxage=60');
    return latestVersion ?? VERSION_BEFORE_FIRST_RELEASE;
  });

  app.get<{ Params: { version: string } }>('/content/v/:version', async (request, reply) => {
    const { version } = request.params;
    const release = VERSION_PATTERN.test(version) ? await repository.findRelease(Number(version)) : null;
    if (!release) throw new HttpError(404, 'The requested content version is not published');

    // The ETag is weak because every encoding shares it.
    const opaqueTag = `"${release.sha256}"`;
    reply.headers({
      etag: `W/${opaqueTag}`,
      'cache-control': 'public, max-age=31536000, immutable',
      vary: 'accept-encoding',
    });
    if (request.headers['if-none-match']?.includes(opaqueTag)) return reply.code(304).send();

    const encoding =
      negotiate(request.headers['accept-encoding'] ?? '', [...CONTENT_ENCODINGS]) ?? 'identity';
    if (encoding !== 'identity') reply.header('content-encoding', encoding);
    return reply.type('application/json; charset=utf-8').send(release.bodies[encoding]);
  });
}
