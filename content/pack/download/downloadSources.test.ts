import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import sharp from 'sharp';

import { createTemporaryDirectory } from '../../../test/support/createTemporaryDirectory';
import { startSourceServer } from '../../../test/support/startSourceServer';
import { downloadSources } from './downloadSources';

const OLD_FILES = { 'gtfs.zip': 'old', 'lakes.json': 'old', 'terrain.png': 'old' };

let server;
let sourceDirectory;

beforeEach(async () => {
  server = await startSourceServer();
  sourceDirectory = createTemporaryDirectory();
  for (const [name, text] of Object.entries(OLD_FILES)) {
    writeFileSync(join(sourceDirectory, name), text);
  }
});
afterEach(() => server.stopServer());

function runDownload({ today = '2025-12-14', onProgress = () => {} } = {}) {
  return downloadSources({ urls: server.urls, sourceDirectory, today, onProgress });
}

function readSourceFiles() {
  const names = readdirSync(sourceDirectory);
  return Object.fromEntries(
    names.map((name) => [name, readFileSync(join(sourceDirectory, name), 'latin1')]),
  );
}

test('a download replaces all three files and leaves nothing else', async () => {
  await runDownload();
  expect(readSourceFiles()).toEqual({
    'gtfs.zip': expect.stringMatching(/^PK/),
    'lakes.json': expect.stringContaining('9179'),
    'terrain.png': expect.stringMatching(/^.PNG/),
  });
});

test('in late December the next year’s timetable is requested', async () => {
  await runDownload({ today: '2025-12-20' });
  expect(server.requestedPaths).toContain('/feed/2026');
});

test('each step reports its progress', async () => {
  const lastStatuses = {};
  await runDownload({ onProgress: (step, status) => (lastStatuses[step] = status) });
  expect(lastStatuses).toMatchObject({
    Shoreline: '0.1 MB (100%)',
    Terrain: '36 of 36 tiles',
    Timetable: '0.0 MB (100%)',
  });
});

test('the terrain is cut from the tiles at global pixel 548251, 368310', async () => {
  await runDownload();
  const terrain = sharp(join(sourceDirectory, 'terrain.png'));
  const { data, info } = await terrain.raw().toBuffer({ resolveWithObject: true });
  const readPixel = (x, y) => [...data.subarray((y * info.width + x) * 3).subarray(0, 2)];

  expect(info).toMatchObject({ width: 1_310, height: 1_127, channels: 3 });
  expect(readPixel(100, 73)).toEqual([2_141 % 256, 1_438 % 256]);
  expect(readPixel(101, 74)).toEqual([2_142 % 256, 1_439 % 256]);
  expect(readPixel(1_309, 1_126)).toEqual([2_146 % 256, 1_443 % 256]);
});

const sendHtml = (response) => response.end('<html>Maintenance</html>');
const sendTruncatedBody = (response) =>
  response.writeHead(200, { 'content-length': 1_000 }).write('PK', () => response.destroy());

test.each([
  ['an HTTP error', 'feed', (response) => response.writeHead(503).end(), 'HTTP status 503'],
  ['a dropped connection', 'feed', sendTruncatedBody, 'Cannot download'],
  ['a web page for the lakes', 'lakes', sendHtml, 'lakes.json'],
  ['a response without the lake', 'lakes', (response) => response.end('{"results":[]}'), '9179'],
  ['a web page for a tile', 'tiles', sendHtml, 'is not a PNG'],
  ['a web page for the feed', 'feed', sendHtml, 'as a zip file'],
])('%s fails and keeps the old files', async (_name, handlerName, handler, message) => {
  server.handlers[handlerName] = handler;
  await expect(runDownload()).rejects.toThrow(message);
  expect(readSourceFiles()).toEqual(OLD_FILES);
});

test.each(['2025-12-13', '2026-12-13'])('the 2026 feed is refused on %s', async (today) => {
  await expect(runDownload({ today })).rejects.toThrow('covers 2025-12-14 to 2026-12-12');
  expect(readSourceFiles()).toEqual(OLD_FILES);
});
