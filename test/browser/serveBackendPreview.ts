import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { extname, join, resolve } from 'node:path';
import { promisify } from 'node:util';

import fastify from 'fastify';

import { rootDir } from '../support/jestPresets';
import { TEST_PACK_DIRECTORY } from '../support/testPackDirectory';

const OUTPUT_DIRECTORY = resolve(rootDir, 'build/test-backend-preview');
const CONTENT_TYPES = { '.html': 'text/html', '.js': 'text/javascript', '.css': 'text/css' };

function buildPreview(backendUrl) {
  const environment = {
    NODE_ENV: 'production',
    PACK_DIRECTORY: TEST_PACK_DIRECTORY,
    BACKEND_URL: backendUrl,
  };
  return promisify(execFile)(
    resolve(rootDir, 'node_modules/.bin/vite'),
    ['build', '--config', 'dev/vite.config.mts', '--outDir', OUTPUT_DIRECTORY],
    { cwd: rootDir, env: { ...process.env, ...environment } },
  );
}

/**
 * Serves a preview that was built for `backendUrl`, and forwards `/backend` to it. Vite permits
 * one preview server per project, and that one serves the other browser tests.
 */
export async function serveBackendPreview(backendUrl) {
  await buildPreview(backendUrl);
  const server = fastify({ forceCloseConnections: true });
  server.get('/*', (request, reply) => {
    const path = join(OUTPUT_DIRECTORY, join('/', request.params['*']));
    reply.type(CONTENT_TYPES[extname(path)] ?? 'application/octet-stream');
    return readFile(path);
  });
  server.get('/backend/*', (request) => fetch(backendUrl + request.url.slice('/backend'.length)));
  return { url: await server.listen({ host: '127.0.0.1', port: 0 }), stop: () => server.close() };
}
