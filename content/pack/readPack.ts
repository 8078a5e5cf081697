import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { strFromU8, unzipSync } from 'fflate';

import { PACK_CONTENT_KEYS, type PackContent } from '../../contracts/packContent';
import { type PackManifest, packManifestSchema } from '../../contracts/packManifest';
import { readDataFile } from './readDataFile';

interface BuiltPack {
  manifest: PackManifest;
  content: PackContent;
  files: Record<string, Uint8Array>;
}

export function readManifest(packDirectory: string): PackManifest {
  return readDataFile(join(packDirectory, 'pack.json'), JSON.parse, packManifestSchema);
}

/** Reads the pack that the builder wrote to `packDirectory`. */
export function readPack(packDirectory: string): BuiltPack {
  const manifest = readManifest(packDirectory);
  const files = unzipSync(readFileSync(join(packDirectory, manifest.url)));
  const entries = PACK_CONTENT_KEYS.map((key) => {
    const bytes = files[`${key}.json`];
    if (bytes === undefined) {
      throw new Error(`${manifest.url} has no entry ${key}.json`);
    }
    return [key, JSON.parse(strFromU8(bytes)) as unknown];
  });
  return { manifest, content: Object.fromEntries(entries) as PackContent, files };
}
