// @dr.pogodin/react-native-fs on Node's file system. As on Android, `unlink` removes a whole tree
// and rejects a missing path.

import { existsSync, promises as fs } from 'node:fs';

type Encoding = 'utf8' | 'base64';

export const diskNativeFs = {
  CachesDirectoryPath: '',
  LibraryDirectoryPath: '',
  exists: async (path: string) => existsSync(path),
  mkdir: jest.fn((path: string, _options?: object) => fs.mkdir(path, { recursive: true })),
  readFile: jest.fn((path: string, encoding: Encoding = 'utf8') => fs.readFile(path, encoding)),
  stat: fs.stat,
  unlink: (path: string) => fs.rm(path, { recursive: true }),
  writeFile: fs.writeFile,
};
