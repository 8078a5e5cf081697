import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join, resolve, sep } from 'node:path';

import type { SourcePaths } from './sources';
import { writeFileAtomically } from './writeFileAtomically';

// This module runs before every test run, so it imports only Node's own modules.

const PROJECT_DIRECTORY = resolve(__dirname, '../..');

/** The record names local paths, so it stays out of `outputDirectory`, which gets published. */
export function getCachePath(outputDirectory: string): string {
  const fileName = createHash('sha256').update(resolve(outputDirectory)).digest('hex');
  return join(PROJECT_DIRECTORY, 'build', 'pack-cache', fileName);
}

function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));
}

function hashFiles(paths: string[]): string {
  const hash = createHash('sha256');
  for (const path of paths.toSorted()) {
    hash.update(`${path}\0`).update(existsSync(path) ? readFileSync(path) : 'missing');
  }
  return hash.digest('hex');
}

/** Hashes the sources, the facts, the builder's code and the versions of its dependencies. */
export function hashInputs(sources: SourcePaths | null): string {
  const downloadDirectory = join(PROJECT_DIRECTORY, 'content', 'sources') + sep;
  const projectPaths = ['content', 'assets']
    .flatMap((name) => listFiles(join(PROJECT_DIRECTORY, name)))
    .filter((path) => !path.startsWith(downloadDirectory) && !path.endsWith('.test.ts'));
  return hashFiles([
    ...projectPaths,
    join(PROJECT_DIRECTORY, 'package-lock.json'),
    ...Object.values(sources ?? {}),
  ]);
}

/** The builder also imports code from outside `content/`, which only a build reveals. */
export function listLoadedModules(): string[] {
  return Object.keys(require.cache).filter((path) => !path.includes(`${sep}node_modules${sep}`));
}

/** Returns whether the recorded build had the same inputs, and its files are unchanged. */
export function isBuildCurrent(cachePath: string, inputHash: string): boolean {
  if (!existsSync(cachePath)) {
    return false;
  }
  const [cachedInputHash, fileHash, ...paths] = readFileSync(cachePath, 'utf8').split('\n');
  return cachedInputHash === inputHash && fileHash === hashFiles(paths);
}

/** The build stays current until `inputHash` or one of the files at `paths` changes. */
export function recordBuild(cachePath: string, inputHash: string, paths: string[]): void {
  const lines = [inputHash, hashFiles(paths), ...paths];
  writeFileAtomically(cachePath, lines.join('\n'));
}
