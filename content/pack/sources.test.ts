import { rmSync, writeFileSync } from 'node:fs';

import { createTemporaryDirectory } from '../../test/support/createTemporaryDirectory';
import { findSources, getSourcePaths } from './sources';

function createSourceDirectory() {
  const directory = createTemporaryDirectory();
  Object.values(getSourcePaths(directory)).forEach((path) => writeFileSync(path, ''));
  return directory;
}

test('an empty default directory selects the sample', () => {
  expect(findSources(undefined, createTemporaryDirectory())).toBeNull();
});

test('a complete default directory is used', () => {
  const directory = createSourceDirectory();
  expect(findSources(undefined, directory)).toEqual(getSourcePaths(directory));
});

test('an explicit directory takes precedence', () => {
  const directory = createSourceDirectory();
  expect(findSources(directory, createSourceDirectory())).toEqual(getSourcePaths(directory));
});

test('an explicit directory without sources is an error', () => {
  expect(() => findSources(createTemporaryDirectory())).toThrow('npm run content:download');
});

test('a partial directory is an error that names the missing file', () => {
  const directory = createSourceDirectory();
  const { gtfs } = getSourcePaths(directory);
  rmSync(gtfs);
  expect(() => findSources(undefined, directory)).toThrow(`Missing source files: ${gtfs}.`);
});
