import { Platform } from 'react-native';

import { createBundledPack } from './bundledPack';

const mockCopy = jest.fn();
jest.mock('@dr.pogodin/react-native-fs', () => ({
  MainBundlePath: '/LakeLucerne.app',
  readFile: async (path: string) => `file:${path}`,
  readFileAssets: async (path: string) => `asset:${path}`,
  copyFile: (path: string, destinationPath: string) => mockCopy(`file:${path}`, destinationPath),
  copyFileAssets: (path: string, destinationPath: string) =>
    mockCopy(`asset:${path}`, destinationPath),
}));

describe.each([
  ['android', 'asset:pack'],
  ['ios', 'file:/LakeLucerne.app/pack'],
] as const)('on %s', (platform, directory) => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', platform));

  test(`the manifest is read from ${directory}`, async () => {
    expect(await createBundledPack().readManifest()).toBe(`${directory}/pack.json`);
  });

  test(`the zip is copied from ${directory}`, async () => {
    await createBundledPack().copyZip('pack-1.zip', '/data/bundled.zip');
    expect(mockCopy).toHaveBeenLastCalledWith(`${directory}/pack-1.zip`, '/data/bundled.zip');
  });
});
