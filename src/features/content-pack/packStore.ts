import { createStore } from 'zustand/vanilla';

import {
  PACK_FORMAT_VERSION,
  type PackManifest,
  packManifestSchema,
} from '../../../contracts/packManifest';
import type { ReadableStore } from '../../services/ReadableStore';
import type { Services } from '../../services/Services';
import type { Database } from '../../storage/openDatabase';
import { openRecord, type StoredRecord } from '../../storage/openRecord';
import {
  type ContentPack,
  loadPack,
  type PackInstallation,
  packInstallationSchema,
} from './contentPack';
import { createPackInstaller, type PackInstaller } from './packInstaller';

/** The app cannot start, because it has no lake data. */
export class NoPackError extends Error {}

export interface PackStore extends ReadableStore<{ pack: ContentPack }> {
  /** Switches to a newer pack. On rejection the installed pack stays in use. */
  installPack(manifest: PackManifest, zipPath: string): Promise<void>;
}

async function loadInstalledPack(
  { crashReporter, fileSystem }: Services,
  pointer: StoredRecord<PackInstallation>,
): Promise<ContentPack | null> {
  const stored = await pointer.read();
  if (stored.status !== 'found' || stored.value.formatVersion !== PACK_FORMAT_VERSION) {
    return null;
  }
  try {
    return await loadPack(fileSystem, stored.value);
  } catch {
    crashReporter.reportError('pack_load_failed');
    return null;
  }
}

/** Returns the newer of `installedPack` and the bundled pack, which it then installs. */
async function selectInitialPack(
  { bundledPack, crashReporter }: Services,
  installer: PackInstaller,
  installedPack: ContentPack | null,
): Promise<ContentPack> {
  try {
    const manifest = packManifestSchema.parse(JSON.parse(await bundledPack.readManifest()));
    return installedPack !== null && installedPack.version >= manifest.version
      ? installedPack
      : await installer.installBundledPack(manifest);
  } catch (error) {
    if (installedPack === null) {
      throw new NoPackError('No pack is installed and the bundled pack failed', { cause: error });
    }
    crashReporter.reportError('pack_update_failed');
    return installedPack;
  }
}

export async function openPackStore(database: Database, services: Services): Promise<PackStore> {
  const pointer = await openRecord(database, 'installed_pack', packInstallationSchema);
  const installer = createPackInstaller(services, pointer);
  const installedPack = await loadInstalledPack(services, pointer);
  const initialPack = await selectInitialPack(services, installer, installedPack);
  await installer.removeUnusedFiles(initialPack.version);
  const store = createStore(() => ({ pack: initialPack }));

  async function installPack(manifest: PackManifest, zipPath: string): Promise<void> {
    const installedVersion = store.getState().pack.version;
    if (manifest.version <= installedVersion) {
      throw new RangeError(`version is ${manifest.version}, expected above ${installedVersion}`);
    }
    try {
      store.setState({ pack: await installer.installZip(manifest, zipPath) });
    } finally {
      await installer.removeUnusedFiles(store.getState().pack.version);
    }
  }

  return { ...store, installPack };
}
