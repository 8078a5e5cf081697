import {
  copyFile,
  copyFileAssets,
  MainBundlePath,
  readFile,
  readFileAssets,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

import type { BundledPack } from '../../services/BundledPack';

/** The Gradle and Xcode builds copy `build/pack` to this directory of the app's package. */
const PACK_DIRECTORY = 'pack';

export function createBundledPack(): BundledPack {
  if (Platform.OS === 'android') {
    return {
      readManifest: () => readFileAssets(`${PACK_DIRECTORY}/pack.json`),
      copyZip: (fileName, destinationPath) =>
        copyFileAssets(`${PACK_DIRECTORY}/${fileName}`, destinationPath),
    };
  }
  const directory = `${MainBundlePath}/${PACK_DIRECTORY}`;
  return {
    readManifest: () => readFile(`${directory}/pack.json`),
    copyZip: (fileName, destinationPath) => copyFile(`${directory}/${fileName}`, destinationPath),
  };
}
