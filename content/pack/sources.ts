import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

export const DEFAULT_SOURCE_DIRECTORY = resolve(__dirname, '../sources');

export type SourcePaths = Record<'lakes' | 'terrain' | 'gtfs', string>;

export function getSourcePaths(directory: string): SourcePaths {
  return {
    lakes: resolve(directory, 'lakes.json'),
    terrain: resolve(directory, 'terrain.png'),
    gtfs: resolve(directory, 'gtfs.zip'),
  };
}

/** Returns the directory that `--sources` or the environment names. An empty variable is unset. */
export function getExplicitSourceDirectory(flagValue: string | undefined): string | undefined {
  const environmentValue = process.env.CONTENT_SOURCE_DIRECTORY;
  return flagValue ?? (environmentValue === '' ? undefined : environmentValue);
}

/** Returns null, which selects the sample pack, only if no source was named or downloaded. */
export function findSources(
  explicitDirectory: string | undefined,
  defaultDirectory = DEFAULT_SOURCE_DIRECTORY,
): SourcePaths | null {
  const paths = getSourcePaths(explicitDirectory ?? defaultDirectory);
  const allPaths = [paths.lakes, paths.terrain, paths.gtfs];
  const missingPaths = allPaths.filter((path) => !existsSync(path));
  if (missingPaths.length === 0) {
    return paths;
  }
  if (explicitDirectory === undefined && missingPaths.length === allPaths.length) {
    return null;
  }
  throw new Error(
    `Missing source files: ${missingPaths.join(', ')}. Run "npm run content:download", or pass --sample.`,
  );
}
