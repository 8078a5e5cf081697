import { once } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import { get } from 'node:http';
import { join } from 'node:path';

import { startTestBackend } from '../../test/support/backend/startTestBackend';
import { createTemporaryDirectory } from '../../test/support/createTemporaryDirectory';

const rootDirectory = createTemporaryDirectory();
const packDirectory = join(rootDirectory, 'pack');
let backend: Awaited<ReturnType<typeof startTestBackend>>;

beforeAll(async () => {
  mkdirSync(packDirectory);
  writeFileSync(join(rootDirectory, 'pack-9.zip'), 'outside');
  writeFileSync(join(packDirectory, 'notes.txt'), 'unpublished');
  writeFileSync(join(packDirectory, 'pack.json'), '{"version":3}');
  writeFileSync(join(packDirectory, 'pack-3.zip'), '0123456789');
  backend = await startTestBackend({ PACK_DIRECTORY: packDirectory });
});

afterAll(() => backend.stop());

test('pack.json is revalidated on every use', async () => {
  const { headers } = await fetch(`${backend.url}/pack.json`);
  expect(headers.get('cache-control')).toBe('public, max-age=0');
});

test('a newly published pack.json is served without a restart', async () => {
  await fetch(`${backend.url}/pack.json`);
  writeFileSync(join(packDirectory, 'pack.json'), '{"version":4}');
  expect(await (await fetch(`${backend.url}/pack.json`)).json()).toEqual({ version: 4 });
});

test('a zip is immutable', async () => {
  const { headers } = await fetch(`${backend.url}/pack-3.zip`);
  expect(headers.get('cache-control')).toBe('public, max-age=31536000, immutable');
});

test('a download resumes from a byte offset', async () => {
  const response = await fetch(`${backend.url}/pack-3.zip`, { headers: { range: 'bytes=6-' } });
  expect([response.status, await response.text()]).toEqual([206, '6789']);
});

test('a range past the end is answered with 416 and the size', async () => {
  const response = await fetch(`${backend.url}/pack-3.zip`, { headers: { range: 'bytes=10-' } });
  expect([response.status, response.headers.get('content-range')]).toEqual([416, 'bytes */10']);
});

test('a missing zip is not cached', async () => {
  const { status, headers } = await fetch(`${backend.url}/pack-4.zip`);
  expect([status, headers.get('cache-control')]).toEqual([404, 'no-store']);
});

test.each([
  '/',
  '/notes.txt',
  '/../pack-9.zip',
  '/%2e%2e/pack-9.zip',
  '/pack-3%2f..%2f..%2fpack-9.zip',
  '/pack-3.zip/../../pack-9.zip',
])('%s is not served', async (path) => {
  // Unlike `fetch`, `get` sends the path without normalising it.
  const [response] = await once(get(backend.url, { path }), 'response');
  expect(response.resume().statusCode).toBe(404);
});
