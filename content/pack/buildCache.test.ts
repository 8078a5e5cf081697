import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { createTemporaryDirectory } from '../../test/support/createTemporaryDirectory';
import { hashInputs, isBuildCurrent, recordBuild } from './buildCache';
import { getSourcePaths } from './sources';

let directory;
let cachePath;
let dependencyPath;

beforeEach(() => {
  directory = createTemporaryDirectory();
  cachePath = join(directory, 'cache');
  dependencyPath = join(directory, 'pack.json');
  writeFileSync(dependencyPath, 'content');
  recordBuild(cachePath, 'input-hash', [dependencyPath]);
});

test('a recorded build is current', () => {
  expect(isBuildCurrent(cachePath, 'input-hash')).toBe(true);
});

test('a build without a record is not current', () => {
  expect(isBuildCurrent(join(directory, 'missing'), 'input-hash')).toBe(false);
});

test('other inputs invalidate the build', () => {
  expect(isBuildCurrent(cachePath, 'other-hash')).toBe(false);
});

test('a changed file invalidates the build', () => {
  writeFileSync(dependencyPath, 'changed');
  expect(isBuildCurrent(cachePath, 'input-hash')).toBe(false);
});

test('a deleted file invalidates the build', () => {
  rmSync(dependencyPath);
  expect(isBuildCurrent(cachePath, 'input-hash')).toBe(false);
});

test('the input hash depends on the content of the sources', () => {
  const sources = getSourcePaths(directory);
  writeFileSync(sources.gtfs, 'first');
  const firstHash = hashInputs(sources);
  writeFileSync(sources.gtfs, 'other');
  expect(hashInputs(sources)).not.toBe(firstHash);
});
