import type { FastifyInstance } from 'fastify';

import { departuresQuerySchema } from '../../contracts/departures';
import { HttpError } from '../HttpError';
import type { DeparturesFinder } from './createDeparturesFinder';

export function addDeparturesRoute(server: FastifyInstance, findDepartures: DeparturesFinder) {
  server.get('/api/departures', async (request, reply) => {
    const { data: query, error } = departuresQuerySchema.safeParse(request.query);
    if (error) {
      const causes = error.issues.map(({ path, message }) => `${path.join()}: ${message}`);
      throw new HttpError(400, `Invalid query. ${causes.join('. ')}`);
    }
    const response = await findDepartures(query);
    if (response === null) {
      throw new HttpError(404, `station ${query.station} is not a boat station on Lake Lucerne`);
    }
    return reply.header('cache-control', 'public, max-age=60').send(response);
  });
}
