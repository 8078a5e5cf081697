import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { type Zippable, zipSync } from 'fflate';

import { packPathSchema } from '../../contracts/common';
import { PACK_FORMAT_VERSION, PACK_LIMITS, type PackManifest } from '../../contracts/packManifest';
import type { PackFiles } from './PackFiles';
import { readManifest } from './readPack';
import { writeFileAtomically } from './writeFileAtomically';

/** Zip stores local time. A constant one gives equal content equal bytes in every time zone. */
const ENTRY_TIME = new Date(2020, 0, 1);
const COMPRESSED_IMAGE_PATTERN = /\.(png|jpe?g|webp)$/;
const ZIP_NAME_PATTERN = /^pack-\d+\.zip$/;

function checkLimit(name: keyof typeof PACK_LIMITS, value: number): void {
  if (value > PACK_LIMITS[name]) {
    throw new Error(`The pack's ${name} is ${value}, above the limit ${PACK_LIMITS[name]}`);
  }
}

function createZip(files: PackFiles): Uint8Array {
  const entries = Object.entries(files).sort(([first], [second]) => (first < second ? -1 : 1));
  checkLimit('entryCount', entries.length);
  checkLimit(
    'unpackedBytes',
    entries.reduce((total, [, bytes]) => total + bytes.length, 0),
  );
  const zippable: Zippable = {};
  for (const [path, bytes] of entries) {
    if (!packPathSchema.safeParse(path).success) {
      throw new Error(`Entry path ${JSON.stringify(path)} is not a relative path inside the pack`);
    }
    zippable[path] = [bytes, { level: COMPRESSED_IMAGE_PATTERN.test(path) ? 0 : 6 }];
  }
  const zip = zipSync(zippable, { mtime: ENTRY_TIME });
  checkLimit('zippedBytes', zip.length);
  return zip;
}

function createManifest(zip: Uint8Array, nowMs: number, previous?: PackManifest): PackManifest {
  // Versions must increase, also within one second and after the clock was set back.
  const earliestMs = previous === undefined ? 0 : Date.parse(previous.publishedAt) + 1_000;
  const timeText = new Date(Math.max(nowMs, earliestMs)).toISOString().slice(0, 19);
  const version = Number(timeText.replace(/\D/g, ''));
  return {
    version,
    formatVersion: PACK_FORMAT_VERSION,
    publishedAt: `${timeText}Z`,
    sizeBytes: zip.length,
    sha256: createHash('sha256').update(zip).digest('hex'),
    url: `pack-${version}.zip`,
  };
}

function hasContent(path: string, bytes: Uint8Array): boolean {
  return existsSync(path) && readFileSync(path).equals(bytes);
}

/** Publishes `files` as a new version, unless the pack in `outputDirectory` has the same content. */
export function writePack(files: PackFiles, outputDirectory: string, nowMs: number): PackManifest {
  const zip = createZip(files);
  const manifestPath = join(outputDirectory, 'pack.json');
  const previous = existsSync(manifestPath) ? readManifest(outputDirectory) : undefined;
  if (
    previous?.formatVersion === PACK_FORMAT_VERSION &&
    hasContent(join(outputDirectory, previous.url), zip)
  ) {
    return previous;
  }

  // In this order, pack.json always names a complete zip.
  const manifest = createManifest(zip, nowMs, previous);
  writeFileAtomically(join(outputDirectory, manifest.url), zip);
  writeFileAtomically(manifestPath, `${JSON.stringify(manifest, null, 2)}\n`);
  for (const name of readdirSync(outputDirectory)) {
    if (ZIP_NAME_PATTERN.test(name) && name !== manifest.url) {
      rmSync(join(outputDirectory, name));
    }
  }
  return manifest;
}
