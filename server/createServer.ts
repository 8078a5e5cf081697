import fastifyRateLimit from '@fastify/rate-limit';
import fastify, { type FastifyInstance, type FastifyRequest } from 'fastify';

import { addConditionsRoute } from './conditions/conditionsRoute';
import type { ServerConfig } from './config';
import type { Database } from './database/Database';
import { handleError, handleNotFound } from './handleError';
import { addPackRoutes } from './pack/packRoutes';
import type { DeparturesFinder } from './timetable/createDeparturesFinder';
import { addDeparturesRoute } from './timetable/departuresRoute';

const REQUEST_TIMEOUT_MS = 30_000;

/** Omits the client's address: with the station and the time, it would tell where a user is. */
function serializeRequest({ method, url }: FastifyRequest) {
  return { method, url };
}

export async function createServer(
  config: ServerConfig,
  database: Database,
  findDepartures: DeparturesFinder,
): Promise<FastifyInstance> {
  const server = fastify({
    logger: { level: config.LOG_LEVEL, serializers: { req: serializeRequest } },
    trustProxy: config.TRUSTED_PROXIES ?? false,
    requestTimeout: REQUEST_TIMEOUT_MS,
  });

  // Lets the browser preview use this server. All data is public, and no request has credentials.
  server.addHook('onRequest', async (_request, reply) => {
    reply.header('access-control-allow-origin', '*');
  });
  await server.register(fastifyRateLimit, {
    max: config.RATE_LIMIT_PER_MINUTE,
    timeWindow: '1 minute',
  });
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(handleNotFound);

  server.get('/health', { config: { rateLimit: false } }, async (_request, reply) => {
    await database.query('SELECT 1');
    return reply.header('cache-control', 'no-store').send({ status: 'ok' });
  });
  addDeparturesRoute(server, findDepartures);
  addConditionsRoute(server, database);
  await addPackRoutes(server, config.PACK_DIRECTORY);
  return server;
}
