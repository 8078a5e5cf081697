import { readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { parse } from 'csv-parse/sync';

/** The official pack, built from the reference sources before the tests run. */
export const REFERENCE_PACK_DIRECTORY = resolve(__dirname, '../../build/reference-pack');

export function getReferencePath(...segments) {
  return join(process.env.REFERENCE_DATA_DIRECTORY, ...segments);
}

export function readReferenceRows(...segments) {
  return parse(readFileSync(getReferencePath(...segments)), { columns: true });
}
