import {
  DocumentDirectoryPath,
  exists,
  hash,
  LibraryDirectoryPath,
  mkdir,
  moveFile,
  readdir,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { listContents, unzip } from 'react-native-zip-archive';

import type { FileSystem } from '../../services/FileSystem';
import { toFileUrl } from './fileUrls';

/** On Android, `DocumentDirectoryPath` is the app's private files directory. */
function getDataDirectory(): string {
  return `${Platform.OS === 'ios' ? LibraryDirectoryPath : DocumentDirectoryPath}/LakeData`;
}

export const fileSystem: FileSystem = {
  getDataDirectory,
  getFileUrl: toFileUrl,
  // `fetch` decodes natively. `readFile` would decode base64 and UTF-8 in JavaScript at each launch.
  readText: async (path) => (await fetch(toFileUrl(path))).text(),
  getFileSize: async (path) => (await stat(path)).size,
  calculateSha256: (path) => hash(path, 'sha256'),
  async createDirectory(path) {
    // The key covers the whole tree on iOS. Android's manifest turns backups off.
    await mkdir(getDataDirectory(), { NSURLIsExcludedFromBackupKey: true });
    await mkdir(path);
  },
  listDirectory: (path) => readdir(path),
  async removePath(path) {
    if (await exists(path)) {
      await unlink(path);
    }
  },
  moveFile: (sourcePath, destinationPath) => moveFile(sourcePath, destinationPath),
  listZipEntries: async (zipPath) =>
    (await listContents(zipPath)).map(({ path, size }) => ({ path, sizeBytes: size })),
  /** The library refuses an entry outside `outputDirectory`, and creates no symbolic link. */
  async extractZip(zipPath, outputDirectory) {
    await unzip(zipPath, outputDirectory);
  },
};
