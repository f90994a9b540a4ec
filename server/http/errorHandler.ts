import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { DatabaseUnavailableError } from '../repository';

const OUTAGE_RETRY_AFTER_SECONDS = 60;

export class HttpError extends Error {
  readonly statusCode: number;

  constructor(statusCode: number, message: string) {
    super(message);
    this.statusCode = statusCode;
  }
}

function sendError(reply: FastifyReply, statusCode: number, message: string): void {
  reply.code(statusCode).header('cache-control', 'no-store').send({ ok: false, error: message });
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  if (error.statusCode !== undefined) {
    sendError(reply, error.statusCode, error.message);
    return;
  }
  // Only the stack is logged: other properties of a PostgreSQL error can quote the row, text included.
  request.log.error({ route: request.routeOptions.url, stack: error.stack }, 'Request failed');
  if (error instanceof DatabaseUnavailableError) {
    sendError(reply.header('retry-after', OUTAGE_RETRY_AFTER_SECONDS), 503, 'The database is unavailable');
  } else {
    sendError(reply, 500, 'Internal server error');
  }
}

export function handleNotFound(_request: FastifyRequest, reply: FastifyReply): void {
  sendError(reply, 404, 'Route not found');
}
