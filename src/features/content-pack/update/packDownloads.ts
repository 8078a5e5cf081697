import type { PackManifest } from '../../../../contracts/packManifest';
import type { Downloader } from '../../../services/NetworkServices';
import type { Services } from '../../../services/Services';
import { PackError, rethrowAs } from '../PackError';
import type { PendingUpdate } from './updateRules';

export interface PackDownloads {
  getZipPath(manifest: PackManifest): string;
  /** True also if the system finished the download while the app was not running. */
  isComplete(manifest: PackManifest): Promise<boolean>;
  downloadZip(
    update: PendingUpdate,
    onProgress: (receivedBytes: number) => void,
  ): Promise<'completed' | 'detached'>;
  /** Resolves a running `downloadZip` as `detached`. The system's download continues. */
  detachDownload(): void;
  /** Cancels every download and removes its file. Never rejects. */
  removeDownloads(): Promise<void>;
}

export function createPackDownloads(
  { crashReporter, fileSystem }: Services,
  downloader: Downloader,
): PackDownloads {
  const directory = `${fileSystem.getDataDirectory()}/downloads`;
  const getZipPath = ({ version }: PackManifest) => `${directory}/pack-${version}.zip`;
  let detachRunningDownload: (() => void) | undefined;

  return {
    getZipPath,

    async isComplete(manifest) {
      const sha256 = await fileSystem.calculateSha256(getZipPath(manifest)).catch(() => null);
      return sha256 === manifest.sha256;
    },

    async downloadZip({ manifest, isManual }, onProgress) {
      await fileSystem.createDirectory(directory);
      let isAttached = true;
      return new Promise<'completed' | 'detached'>((resolve, reject) => {
        detachRunningDownload = () => resolve('detached');
        function handleProgress(receivedBytes: number): void {
          if (receivedBytes > manifest.sizeBytes) {
            const message = `receivedBytes is ${receivedBytes}, expected ${manifest.sizeBytes}`;
            reject(new PackError('mismatch', message));
          } else if (isAttached) {
            onProgress(receivedBytes);
          }
        }
        downloader
          .downloadFile({
            id: `pack-${manifest.version}`,
            url: manifest.url,
            destinationPath: getZipPath(manifest),
            isMeteredAllowed: isManual,
            onProgress: handleProgress,
          })
          .then(() => resolve('completed'), reject);
      })
        .catch(rethrowAs('network'))
        .finally(() => {
          isAttached = false;
        });
    },

    detachDownload: () => detachRunningDownload?.(),

    async removeDownloads() {
      try {
        await downloader.cancelDownloads();
        await fileSystem.removePath(directory);
      } catch {
        crashReporter.reportError('pack_cleanup_failed');
      }
    },
  };
}
