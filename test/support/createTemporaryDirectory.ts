import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const directories = [];

afterAll(() => directories.forEach((path) => rmSync(path, { recursive: true })));

/** Returns an empty directory that is removed after the test file. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'lake-lucerne-'));
  directories.push(directory);
  return directory;
}
