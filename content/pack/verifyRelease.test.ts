import { strToU8 } from 'fflate';

import { createTemporaryDirectory } from '../../test/support/createTemporaryDirectory';
import { readTestPack } from '../../test/support/readTestPack';
import { TEST_PACK_DIRECTORY } from '../../test/support/testPackDirectory';
import { verifyRelease } from './verifyRelease';
import { writePack } from './writePack';

/** Midnight at the lake, after the timetable's last date. */
const EXPIRY_MS = Date.parse('2026-12-13T00:00:00+01:00');

function writeOfficialPack() {
  const content = readTestPack();
  content.lake.isSample = false;
  content.timetable.lastDate = '2026-12-12';
  const files = Object.entries(content).map(([key, value]) => [
    `${key}.json`,
    strToU8(JSON.stringify(value)),
  ]);
  const directory = createTemporaryDirectory();
  writePack(Object.fromEntries(files), directory, 0);
  return directory;
}

test('an official pack passes until the end of its last date', () => {
  expect(() => verifyRelease(writeOfficialPack(), EXPIRY_MS - 1)).not.toThrow();
});

test('an expired timetable is refused with the fix', () => {
  expect(() => verifyRelease(writeOfficialPack(), EXPIRY_MS)).toThrow(
    /ended on 2026-12-12.*content:download/,
  );
});

test('the sample is refused with the fix', () => {
  expect(() => verifyRelease(TEST_PACK_DIRECTORY, 0)).toThrow(/sample pack.*content:download/);
});

test('a directory without a pack is refused with the fix', () => {
  expect(() => verifyRelease(createTemporaryDirectory(), 0)).toThrow(/no pack.*content:build/);
});
