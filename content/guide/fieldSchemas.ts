import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { z } from 'zod';

import { type Bounds, idSchema, localizedTextSchema } from '../../contracts/common';
import { photoCreditSchema } from '../../contracts/photoCredit';
import { type Source, sourceSchema } from '../../contracts/source';
import { readYaml } from '../pack/readYaml';

/** What the entries of the guide's files are checked against. */
export interface GuideContext {
  directory: string;
  lakeArea: Bounds;
  sources: Map<string, Source>;
}

/** A translated text, or one string for a name that is the same in both languages. */
export const nameSchema = z.preprocess(
  (name) => (typeof name === 'string' ? { en: name, de: name } : name),
  localizedTextSchema,
);

/** Reads a file that maps ids to entries, and returns the entries in the file's order. */
export function readEntries<Entry extends object>(
  path: string,
  entrySchema: z.ZodType<Entry>,
): (Entry & { id: string })[] {
  const entries = readYaml(path, z.record(idSchema, entrySchema));
  return Object.entries(entries).map(([id, entry]) => ({ id, ...entry }));
}

export function readGuideContext(directory: string, lakeArea: Bounds): GuideContext {
  const entries = readEntries(
    join(directory, 'sources.yaml'),
    z.strictObject({
      ...sourceSchema.shape,
      name: nameSchema,
      isSecondary: z.boolean().default(false),
      url: sourceSchema.shape.url.default(null),
    }),
  );
  const sources = new Map(entries.map(({ id, ...source }) => [id, source]));
  return { directory, lakeArea, sources };
}

/** Resolves a list of ids to the sources that they name. */
export function createSourcesSchema({ sources }: GuideContext) {
  const error = 'Expected at least one id from sources.yaml';
  const resolvedSourceSchema = z.string().transform((id, context) => {
    const source = sources.get(id);
    if (source === undefined) {
      context.addIssue(`sources.yaml has no source "${id}"`);
    }
    return source ?? z.NEVER;
  });
  return z.array(resolvedSourceSchema, error).min(1, error);
}

export function createPositionShape({ lakeArea: [west, south, east, north] }: GuideContext) {
  function createRangeSchema(minDeg: number, maxDeg: number) {
    const error = `Expected a position in the lake area, from ${minDeg.toFixed(4)} to ${maxDeg.toFixed(4)}`;
    return z.number().min(minDeg, error).max(maxDeg, error);
  }
  return { lat: createRangeSchema(south, north), lon: createRangeSchema(west, east) };
}

export function getImagePath({ directory }: GuideContext, fileName: string): string {
  return join(directory, 'images', fileName);
}

/** A photo that replaces the illustration. Resolves `file` to its path. */
export function createPhotoSchema(context: GuideContext) {
  const fileSchema = z
    .string()
    .transform((fileName) => getImagePath(context, fileName))
    .refine(existsSync, { error: ({ input }) => `The image ${String(input)} does not exist` });
  return z.strictObject({ ...photoCreditSchema.shape, file: fileSchema }).optional();
}
