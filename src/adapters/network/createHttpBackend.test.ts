import { once } from 'node:events';
import { createServer } from 'node:http';

import { createPack } from '../../../test/support/packPublishing';
import { createHttpBackend } from './createHttpBackend';

const QUERY = { station: '8508464', date: '2026-07-06' };
const NO_BOATS = { departures: [], isDateInTimetable: true, isStationInTimetable: true };

let server;

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

async function serveBackend(handleRequest) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const origin = `http://127.0.0.1:${server.address().port}`;
  return { origin, ...createHttpBackend(`${origin}/lake/`, null) };
}

async function fetchDepartures(handleRequest, signal = new AbortController().signal) {
  const { departuresSource } = await serveBackend(handleRequest);
  return departuresSource.fetchDepartures(QUERY, signal);
}

function padResponse(sizeBytes) {
  return JSON.stringify(NO_BOATS).padEnd(sizeBytes);
}

test('departures are requested by station and date below the base path', async () => {
  const paths = [];

  await fetchDepartures((request, response) => {
    paths.push(request.url);
    response.end(JSON.stringify(NO_BOATS));
  });

  expect(paths).toEqual(['/lake/api/departures?station=8508464&date=2026-07-06']);
});

test('a response of exactly 1 MB is accepted', async () => {
  const result = await fetchDepartures((_, response) => response.end(padResponse(1_000_000)));

  expect(result).toEqual(NO_BOATS);
});

test.each([
  ['an HTTP error', (response) => response.writeHead(503).end(JSON.stringify(NO_BOATS)), /503/],
  ["a captive portal's HTML", (response) => response.end('<html>Sign in</html>'), /JSON/],
  ['JSON of another shape', (response) => response.end('{"departures":7}'), /departures/],
  ['a declared size above 1 MB', (response) => response.end(padResponse(1_000_001)), /limit/],
  [
    'a chunked body above 1 MB',
    (response) => response.write(padResponse(1_000_001), () => response.end()),
    /limit/,
  ],
])('%s is rejected', async (_cause, respond, expectedMessage) => {
  await expect(fetchDepartures((_, response) => respond(response))).rejects.toThrow(
    expectedMessage,
  );
});

test('the signal aborts a request that has no answer', async () => {
  const controller = new AbortController();

  await expect(fetchDepartures(() => controller.abort(), controller.signal)).rejects.toThrow(
    /abort/,
  );
});

test.each([
  ['pack-4.zip', '<origin>/lake/pack-4.zip'],
  ['/files/pack-4.zip', '<origin>/files/pack-4.zip'],
  ['https://cdn.invalid/pack-4.zip', 'https://cdn.invalid/pack-4.zip'],
])('the pack URL %s resolves to %s', async (url, expectedUrl) => {
  const { origin, packSource } = await serveBackend((_, response) =>
    response.end(JSON.stringify(createPack(4, { url }).manifest)),
  );

  const manifest = await packSource.fetchManifest(new AbortController().signal);

  expect(manifest.url).toBe(expectedUrl.replace('<origin>', origin));
});
