import { readPack } from '../../content/pack/readPack';
import { SPORT_SELECTIONS } from '../../contracts/chart';
import { DEFAULT_SETTINGS } from '../../src/features/settings/settings';
import { TEST_PACK_DIRECTORY } from './testPackDirectory';

export const TEST_PACK_URL = 'file:///packs/1/';

const { content, files } = readPack(TEST_PACK_DIRECTORY);
const pack = { version: 1, content, getFileUrl: (path) => TEST_PACK_URL + path };

/** The files of the sample pack, by path. */
export const testPackFiles = files;

/** Returns the default appearance of a map on the sample pack. */
export function createTestAppearance(overrides = {}) {
  return {
    pack,
    themeName: 'day',
    language: 'en',
    layerVisibility: DEFAULT_SETTINGS.layerVisibility,
    hatchedSports: SPORT_SELECTIONS.windSports,
    ...overrides,
  };
}

export const NO_OVERLAYS = { vessel: null, anchorRing: null, goToLine: null, overboardMark: null };

export const TEST_VESSEL = {
  lat: 47,
  lon: 8.45,
  accuracyM: 5,
  headingDeg: 90,
  speedMps: 5,
  isStale: false,
};
