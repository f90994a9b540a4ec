import type { FastifyInstance } from 'fastify';
import { withContentCache } from './contentCache';
import { createPool, withClient } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { createPostgresRepository } from './database/postgresRepository';
import { createApp } from './http/createApp';
import type { ServerSettings } from './settings';

const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CONNECTION_CHECK_INTERVAL_MS = 100;

export interface RunningServer {
  url: string;
  /** Stops listening, finishes the requests in progress, and closes the database connections. */
  stop(): Promise<void>;
}

async function closeGracefully(app: FastifyInstance): Promise<void> {
  // close() ends only the connections that are idle now. One that is still answering a request
  // would otherwise stay open for the whole keep-alive timeout.
  const idleCheck = setInterval(() => app.server.closeIdleConnections(), IDLE_CONNECTION_CHECK_INTERVAL_MS);
  const deadline = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  try {
    await app.close();
  } finally {
    clearInterval(idleCheck);
    clearTimeout(deadline);
  }
}

export async function startServer({
  databaseUrl,
  host,
  port,
  ...appOptions
}: ServerSettings): Promise<RunningServer> {
  await withClient(databaseUrl, migrateDatabase);
  const pool = createPool(databaseUrl);
  const app = createApp(withContentCache(createPostgresRepository(pool)), appOptions);
  app.addHook('onClose', () => pool.end());
  const url = await app.listen({ host, port });
  return { url, stop: () => closeGracefully(app) };
}
