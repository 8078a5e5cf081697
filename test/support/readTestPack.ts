import { readPack } from '../../content/pack/readPack';
import { TEST_PACK_DIRECTORY } from './testPackDirectory';

/** Returns the content of the sample pack. */
export function readTestPack() {
  return readPack(TEST_PACK_DIRECTORY).content;
}
