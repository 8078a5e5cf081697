import { STATUS_CODES } from 'node:http';

import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { DatabaseUnavailableError } from './database/Database';

const RETRY_AFTER_S = 10;

function sendError(reply: FastifyReply, statusCode: number, message: string): FastifyReply {
  return reply
    .code(statusCode)
    .header('cache-control', 'no-store')
    .send({ statusCode, error: STATUS_CODES[statusCode], message });
}

/** Only a 4xx error tells the client its cause. The others can name hosts, paths or SQL. */
export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  if (error instanceof DatabaseUnavailableError) {
    request.log.error(error.message);
    return sendError(
      reply.header('retry-after', RETRY_AFTER_S),
      503,
      'The database is unavailable',
    );
  }
  const { statusCode = 500, headers = {} } = error as FastifyError & { headers?: object };
  if (statusCode < 500) {
    return sendError(reply.headers(headers), statusCode, error.message);
  }
  request.log.error({ err: error }, 'Request failed');
  return sendError(reply, 500, 'The request failed; the server log has the cause');
}

export function handleNotFound(_request: FastifyRequest, reply: FastifyReply) {
  return sendError(reply, 404, 'No resource exists at this path');
}
