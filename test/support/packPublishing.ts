import { createHash } from 'node:crypto';

import { strToU8, zipSync } from 'fflate';

import { PACK_FORMAT_VERSION } from '../../contracts/packManifest';
import { createTestDevice } from './createTestDevice';
import { readTestPack } from './readTestPack';

let sampleFiles;

/** Zips the sample pack's JSON files. `files` adds or replaces entries, and null removes one. */
export function createPack(version, { files = {}, ...manifestChanges } = {}) {
  sampleFiles ??= Object.fromEntries(
    Object.entries(readTestPack()).map(([key, value]) => [`${key}.json`, JSON.stringify(value)]),
  );
  const entries = Object.entries({ ...sampleFiles, 'version.txt': String(version), ...files })
    .filter(([, text]) => text !== null)
    .map(([path, text]) => [path, strToU8(text)]);
  return createPackFromZip(
    version,
    zipSync(Object.fromEntries(entries), { level: 0 }),
    manifestChanges,
  );
}

/** Returns `bytes` with a manifest that matches them. */
export function createPackFromZip(version, bytes, manifestChanges = {}) {
  const manifest = {
    version,
    formatVersion: PACK_FORMAT_VERSION,
    publishedAt: '2026-07-02T08:00:00Z',
    sizeBytes: bytes.length,
    sha256: createHash('sha256').update(bytes).digest('hex'),
    url: `https://backend.invalid/pack-${version}.zip`,
    ...manifestChanges,
  };
  return { manifest, bytes };
}

/** Replaces the pack inside the app's package, as an app update does. */
export function bundlePack(device, { manifest, bytes }) {
  device.bundledPack.readManifest = async () => JSON.stringify(manifest);
  device.bundledPack.copyZip = async (_fileName, path) => device.fileSystem.writeFile(path, bytes);
}

export function publishPack(device, { manifest, bytes }) {
  device.network.backend.packSource.manifest = manifest;
  device.network.backend.downloader.responseBytes = bytes;
}

/** Returns an offline device whose app bundles version 3, and whose backend offers `newPack`. */
export function createUpdateDevice(newPack = createPack(4)) {
  const device = createTestDevice();
  bundlePack(device, createPack(3));
  publishPack(device, newPack);
  return device;
}
