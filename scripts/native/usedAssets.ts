import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

function findInSource(directory: string, pattern: RegExp): string[] {
  const matches = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((path) => /\.tsx?$/.test(path) && !path.includes('.test.'))
    .flatMap((path) => readFileSync(join(directory, path), 'utf8').match(pattern) ?? []);
  if (matches.length === 0) {
    throw new Error(`No file in ${directory} matches ${pattern}`);
  }
  return [...new Set(matches)];
}

/** The file names of the fonts that the theme names. */
export function listUsedFonts(): string[] {
  return findInSource('src/ui/theme', /Barlow\w*-\w+/g).map((name) => `${name}.ttf`);
}

/** The file names of the sounds that the adapters load. */
export function listUsedSounds(): string[] {
  return findInSource('src/adapters', /\w+\.wav/g);
}
