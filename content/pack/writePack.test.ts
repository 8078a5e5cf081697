import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { createTemporaryDirectory } from '../../test/support/createTemporaryDirectory';
import { readManifest } from './readPack';
import { writePack } from './writePack';

const NOW_MS = Date.parse('2026-07-06T12:12:59.500Z');
const LATER_MS = NOW_MS + 3_600_000;
const FILES = { 'a.json': Uint8Array.of(1), 'images/b.png': Uint8Array.of(2) };
const CHANGED_FILES = { ...FILES, 'a.json': Uint8Array.of(3) };

let directory;
let manifest;

beforeEach(() => {
  directory = createTemporaryDirectory();
  manifest = writePack(FILES, directory, NOW_MS);
});

test('the manifest describes the zip and takes its version from the UTC time', () => {
  const zip = readFileSync(join(directory, manifest.url));
  expect(readManifest(directory)).toEqual({
    version: 20260706121259,
    formatVersion: 1,
    publishedAt: '2026-07-06T12:12:59Z',
    sizeBytes: zip.length,
    sha256: createHash('sha256').update(zip).digest('hex'),
    url: 'pack-20260706121259.zip',
  });
});

test('unchanged content keeps the pack, whatever the order of its files', () => {
  const reversedFiles = Object.fromEntries(Object.entries(FILES).reverse());
  expect(writePack(reversedFiles, directory, LATER_MS)).toEqual(manifest);
});

test('changed content replaces the zip', () => {
  writePack(CHANGED_FILES, directory, LATER_MS);
  expect(readdirSync(directory).sort()).toEqual(['pack-20260706131259.zip', 'pack.json']);
});

test('the version increases within the same second', () => {
  expect(writePack(CHANGED_FILES, directory, NOW_MS).version).toBe(20260706121300);
});

test('a damaged zip is replaced', () => {
  writeFileSync(join(directory, manifest.url), 'damaged');
  expect(writePack(FILES, directory, LATER_MS).version).toBe(20260706131259);
});

const createEntries = (count) =>
  Object.fromEntries(Array.from({ length: count }, (_, index) => [index, new Uint8Array()]));

test('5,000 entries are accepted', () => {
  expect(writePack(createEntries(5_000), directory, LATER_MS).version).toBe(20260706131259);
});

test.each([
  ['5,001 entries', () => createEntries(5_001), 'entryCount is 5001'],
  ['over 300 MB of content', () => ({ a: new Uint8Array(300_000_001) }), 'unpackedBytes is'],
  ['a path outside the pack', () => ({ '../a': new Uint8Array() }), '"../a"'],
])('a pack with %s is refused and the previous one stays', (_name, createFiles, message) => {
  expect(() => writePack(createFiles(), directory, LATER_MS)).toThrow(message);
  expect(readManifest(directory)).toEqual(manifest);
});
