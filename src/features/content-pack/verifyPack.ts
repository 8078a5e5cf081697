import { z } from 'zod';

import { packPathSchema } from '../../../contracts/common';
import { PACK_CONTENT_KEYS, packContentSchema } from '../../../contracts/packContent';
import {
  PACK_FORMAT_VERSION,
  PACK_LIMITS,
  type PackManifest,
} from '../../../contracts/packManifest';
import type { FileSystem, ZipEntry } from '../../services/FileSystem';
import { PackError, rethrowAs } from './PackError';

function verifyLimit(name: keyof typeof PACK_LIMITS, value: number): void {
  if (value > PACK_LIMITS[name]) {
    throw new PackError('too_large', `${name} is ${value}, above the limit ${PACK_LIMITS[name]}`);
  }
}

function verifyMatch(name: string, actual: string | number, expected: string | number): void {
  if (actual !== expected) {
    throw new PackError('mismatch', `${name} is ${actual}, expected ${expected}`);
  }
}

export function verifyManifest({ formatVersion, sizeBytes }: PackManifest): void {
  if (formatVersion !== PACK_FORMAT_VERSION) {
    throw new PackError(
      formatVersion > PACK_FORMAT_VERSION ? 'newer_format' : 'damaged',
      `formatVersion is ${formatVersion}, expected ${PACK_FORMAT_VERSION}`,
    );
  }
  verifyLimit('zippedBytes', sizeBytes);
}

function verifyEntries(entries: readonly ZipEntry[]): void {
  verifyLimit('entryCount', entries.length);
  verifyLimit(
    'unpackedBytes',
    entries.reduce((total, entry) => total + entry.sizeBytes, 0),
  );
  for (const { path } of entries) {
    if (!packPathSchema.safeParse(path.replace(/\/$/, '')).success) {
      throw new PackError('damaged', `Entry path ${JSON.stringify(path)} is not inside the pack`);
    }
  }
  for (const key of PACK_CONTENT_KEYS) {
    if (!entries.some(({ path }) => path === `${key}.json`)) {
      throw new PackError('damaged', `Entry ${key}.json is missing`);
    }
  }
}

/** Checks everything that can be checked before extraction. */
export async function verifyZip(
  fileSystem: FileSystem,
  zipPath: string,
  manifest: PackManifest,
): Promise<void> {
  verifyManifest(manifest);
  verifyMatch('sizeBytes', await fileSystem.getFileSize(zipPath), manifest.sizeBytes);
  verifyMatch('sha256', await fileSystem.calculateSha256(zipPath), manifest.sha256);
  verifyEntries(await fileSystem.listZipEntries(zipPath).catch(rethrowAs('damaged')));
}

export function verifyContent(content: unknown): void {
  const result = packContentSchema.safeParse(content);
  if (!result.success) {
    throw new PackError('damaged', z.prettifyError(result.error));
  }
}
