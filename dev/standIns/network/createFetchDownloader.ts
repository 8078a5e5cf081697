import type { Downloader } from '../../../src/services/NetworkServices';
import type { MemoryFileSystem } from '../MemoryFileSystem';

/** Downloads from a real backend into the preview's file system. It cannot resume or cancel. */
export function createFetchDownloader(fileSystem: MemoryFileSystem): Downloader {
  return {
    async downloadFile({ url, destinationPath }) {
      const response = await fetch(url);
      if (!response.ok) {
        throw new Error(`${url} answered status ${response.status}, expected 200`);
      }
      fileSystem.writeFile(destinationPath, await response.bytes());
    },
    async cancelDownloads() {},
  };
}
