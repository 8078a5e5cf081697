import { z } from 'zod';

import { PACK_CONTENT_KEYS, type PackContent } from '../../../contracts/packContent';
import { packManifestSchema } from '../../../contracts/packManifest';
import type { FileSystem } from '../../services/FileSystem';
import { PackError } from './PackError';

/** The pointer to the installed pack. It holds no path, because iOS moves the app's directory. */
export const packInstallationSchema = packManifestSchema
  .pick({ version: true, formatVersion: true, publishedAt: true, sizeBytes: true })
  .extend({ installedAt: z.iso.datetime() });
export type PackInstallation = z.infer<typeof packInstallationSchema>;

export interface ContentPack extends PackInstallation {
  content: PackContent;
  /** Returns the URL of a file in the pack, such as a port's `photoPath`. */
  getFileUrl(path: string): string;
}

export function getPacksDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.getDataDirectory()}/packs`;
}

export function getPackDirectory(fileSystem: FileSystem, version: number): string {
  return `${getPacksDirectory(fileSystem)}/${version}`;
}

function parseEntry(key: string, text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new PackError('damaged', `Entry ${key}.json is not valid JSON`);
  }
}

/** Reads an extracted pack without validation, which runs once, at installation. */
export async function loadPack(
  fileSystem: FileSystem,
  installation: PackInstallation,
): Promise<ContentPack> {
  const directory = getPackDirectory(fileSystem, installation.version);
  const entries = await Promise.all(
    PACK_CONTENT_KEYS.map(async (key) => {
      const text = await fileSystem.readText(`${directory}/${key}.json`);
      return [key, parseEntry(key, text)];
    }),
  );
  return {
    ...installation,
    content: Object.fromEntries(entries) as PackContent,
    getFileUrl: (path) => fileSystem.getFileUrl(`${directory}/${path}`),
  };
}
