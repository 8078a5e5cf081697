import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { createTestDatabase } from '../../test/support/backend/createTestDatabase';
import { LUCERNE } from '../../test/support/backend/gtfsFeed';
import { type Environment, runToCompletion } from '../../test/support/backend/spawnCommand';
import { startServerProcess } from '../../test/support/backend/startServerProcess';
import { startTcpProxy } from '../../test/support/backend/startTcpProxy';
import { IMPORT_SCRIPT, SERVE_SCRIPT } from '../../test/support/backend/startTestBackend';
import { createTemporaryDirectory } from '../../test/support/createTemporaryDirectory';

const DEPARTURES_PATH = `/api/departures?station=${LUCERNE}&date=2026-07-15`;

let database: Awaited<ReturnType<typeof createTestDatabase>>;
let proxy: Awaited<ReturnType<typeof startTcpProxy>>;
let server: Awaited<ReturnType<typeof startServerProcess>>;
let packDirectory: string;

beforeEach(async () => {
  database = await createTestDatabase();
  proxy = await startTcpProxy(database.url);
  packDirectory = createTemporaryDirectory();
});

afterEach(async () => {
  await server?.terminate();
  await proxy.close();
  await database.drop();
});

async function startServer(environment: Environment = {}): Promise<void> {
  server = await startServerProcess(SERVE_SCRIPT, {
    DATABASE_URL: proxy.url,
    PACK_DIRECTORY: packDirectory,
    ...environment,
  });
}

async function fetchStatus(path: string, headers = {}): Promise<number> {
  const response = await fetch(server.url + path, { headers });
  await response.arrayBuffer();
  return response.status;
}

test.each([SERVE_SCRIPT, IMPORT_SCRIPT])('%s needs DATABASE_URL', async (scriptPath) => {
  expect(await runToCompletion(scriptPath, ['feed.zip'], {})).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: expect.stringMatching(/^DATABASE_URL is not set\. .*\n$/),
  });
});

describe('a PostgreSQL outage', () => {
  test.each(['reset', 'stall'] as const)(
    'gives 503 while connections %s, then ends',
    async (mode) => {
      await startServer();
      proxy.setMode(mode);
      const paths = [DEPARTURES_PATH, '/conditions.json', '/health'];
      expect(await Promise.all(paths.map((path) => fetchStatus(path)))).toEqual([503, 503, 503]);
      proxy.setMode('forward');
      expect(await fetchStatus(DEPARTURES_PATH)).toBe(200);
    },
  );

  test('at the start delays the migration until PostgreSQL is up', async () => {
    proxy.setMode('reset');
    await startServer();
    expect(await fetchStatus(DEPARTURES_PATH)).toBe(503);
    proxy.setMode('forward');
    expect(await fetchStatus(DEPARTURES_PATH)).toBe(200);
  });

  test('does not affect the pack', async () => {
    writeFileSync(join(packDirectory, 'pack.json'), '{}');
    await startServer();
    proxy.setMode('reset');
    expect(await fetchStatus('/pack.json')).toBe(200);
  });
});

describe('the rate limit', () => {
  async function fetchStatusesAs(clientAddresses: string[], path = DEPARTURES_PATH) {
    const statuses = [];
    for (const address of clientAddresses) {
      statuses.push(await fetchStatus(path, { 'x-forwarded-for': address }));
    }
    return statuses;
  }

  test('counts each client of a trusted proxy separately', async () => {
    await startServer({ RATE_LIMIT_PER_MINUTE: '1', TRUSTED_PROXIES: 'loopback' });
    const addresses = ['192.0.2.1', '192.0.2.2', '192.0.2.3, 192.0.2.1'];
    expect(await fetchStatusesAs(addresses)).toEqual([200, 200, 429]);
  });

  test('ignores X-Forwarded-For from an untrusted peer', async () => {
    await startServer({ RATE_LIMIT_PER_MINUTE: '1' });
    expect(await fetchStatusesAs(['192.0.2.1', '192.0.2.2'])).toEqual([200, 429]);
  });

  test('exempts the health check', async () => {
    await startServer({ RATE_LIMIT_PER_MINUTE: '1' });
    expect(await fetchStatusesAs(['192.0.2.1', '192.0.2.1'], '/health')).toEqual([200, 200]);
  });
});

test('a request is logged as JSON without the client address', async () => {
  await startServer();
  await fetchStatus('/health');
  const [line] = await server.waitForLog(/.*"req":.*/);
  expect(JSON.parse(line).req).toEqual({ method: 'GET', url: '/health' });
});

test('SIGTERM lets a download finish, then exits with code 0', async () => {
  const sizeBytes = 30_000_000;
  writeFileSync(join(packDirectory, 'pack-1.zip'), Buffer.alloc(sizeBytes));
  await startServer();
  const response = await fetch(`${server.url}/pack-1.zip`);
  const exitCode = server.terminate();
  await server.waitForLog(/Shutting down/);
  expect((await response.arrayBuffer()).byteLength).toBe(sizeBytes);
  expect(await exitCode).toBe(0);
});
