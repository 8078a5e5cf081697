import type { PackManifest } from '../../../contracts/packManifest';
import type { Services } from '../../services/Services';
import type { StoredRecord } from '../../storage/openRecord';
import {
  type ContentPack,
  getPackDirectory,
  getPacksDirectory,
  loadPack,
  type PackInstallation,
} from './contentPack';
import { verifyContent, verifyZip } from './verifyPack';

export interface PackInstaller {
  installZip(manifest: PackManifest, zipPath: string): Promise<ContentPack>;
  installBundledPack(manifest: PackManifest): Promise<ContentPack>;
  /** Removes every file but those of the pack `keptVersion`. Never rejects. */
  removeUnusedFiles(keptVersion: number): Promise<void>;
}

export function createPackInstaller(
  { bundledPack, clock, crashReporter, fileSystem }: Services,
  pointer: StoredRecord<PackInstallation>,
): PackInstaller {
  const packsDirectory = getPacksDirectory(fileSystem);

  /** Writing the pointer is the atomic switch: until then the previous pack stays installed. */
  async function installZip(manifest: PackManifest, zipPath: string): Promise<ContentPack> {
    const { version, formatVersion, publishedAt, sizeBytes } = manifest;
    const directory = getPackDirectory(fileSystem, version);
    await verifyZip(fileSystem, zipPath, manifest);
    await fileSystem.removePath(directory);
    await fileSystem.createDirectory(directory);
    await fileSystem.extractZip(zipPath, directory);

    const installedAt = new Date(clock.getWallTimeMs()).toISOString();
    const installation = { version, formatVersion, publishedAt, sizeBytes, installedAt };
    const pack = await loadPack(fileSystem, installation);
    verifyContent(pack.content);
    await pointer.write(installation);
    return pack;
  }

  async function installBundledPack(manifest: PackManifest): Promise<ContentPack> {
    const zipPath = `${packsDirectory}/bundled.zip`;
    await fileSystem.createDirectory(packsDirectory);
    await fileSystem.removePath(zipPath);
    await bundledPack.copyZip(manifest.url, zipPath);
    return installZip(manifest, zipPath);
  }

  async function removeUnusedFiles(keptVersion: number): Promise<void> {
    try {
      for (const name of await fileSystem.listDirectory(packsDirectory)) {
        if (name !== String(keptVersion)) {
          await fileSystem.removePath(`${packsDirectory}/${name}`);
        }
      }
    } catch {
      crashReporter.reportError('pack_cleanup_failed');
    }
  }

  return { installZip, installBundledPack, removeUnusedFiles };
}
