import type { FastifyInstance } from 'fastify';

import type { Database } from '../database/Database';
import { HttpError } from '../HttpError';
import { loadConditions } from './loadConditions';

export function addConditionsRoute(server: FastifyInstance, database: Database): void {
  server.get('/conditions.json', async (_request, reply) => {
    const conditions = await loadConditions(database);
    if (conditions === null) {
      throw new HttpError(404, 'No level and temperature have been measured yet');
    }
    return reply.header('cache-control', 'public, max-age=300').send(conditions);
  });
}
