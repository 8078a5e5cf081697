import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { createTemporaryDirectory } from '../../../test/support/createTemporaryDirectory';
import { diskNativeFs } from '../../../test/support/diskNativeFs';
import { fileSystem } from './fileSystem';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('../../../test/support/diskNativeFs').diskNativeFs,
);
jest.mock('react-native-zip-archive', () => ({
  listContents: async () => [{ path: 'zones.json', size: 900, compressedSize: 100 }],
}));

beforeEach(() => {
  diskNativeFs.LibraryDirectoryPath = createTemporaryDirectory();
});

test('the data directory is excluded from backups before anything is stored', async () => {
  await fileSystem.createDirectory(`${fileSystem.getDataDirectory()}/database`);
  expect(diskNativeFs.mkdir).toHaveBeenCalledWith(fileSystem.getDataDirectory(), {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('removePath removes a tree', async () => {
  await fileSystem.createDirectory(`${fileSystem.getDataDirectory()}/packs/1`);
  await fileSystem.removePath(fileSystem.getDataDirectory());
  expect(existsSync(fileSystem.getDataDirectory())).toBe(false);
});

test('removePath accepts a missing path', async () => {
  await expect(fileSystem.removePath(fileSystem.getDataDirectory())).resolves.toBeUndefined();
});

test('a file URL encodes reserved characters', () => {
  const path = '/data/Flüelen #1/50% map?.json';
  expect(fileURLToPath(fileSystem.getFileUrl(path))).toBe(path);
});

test('a zip entry has its uncompressed size', async () => {
  const entries = await fileSystem.listZipEntries('pack.zip');
  expect(entries).toEqual([{ path: 'zones.json', sizeBytes: 900 }]);
});
