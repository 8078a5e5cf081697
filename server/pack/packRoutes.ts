import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Serves `pack.json` and `pack-<version>.zip`. No other path reaches the file system. */
export async function addPackRoutes(server: FastifyInstance, packDirectory: string): Promise<void> {
  await server.register(fastifyStatic, { root: packDirectory, serve: false });

  server.get('/pack.json', (_request, reply) => reply.sendFile('pack.json', { maxAge: 0 }));

  server.get<{ Params: { version: string } }>('/pack-:version(^\\d+).zip', (request, reply) =>
    reply.sendFile(`pack-${request.params.version}.zip`, { maxAge: '365d', immutable: true }),
  );
}
