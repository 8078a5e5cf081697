import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { getRxStorageMemory } from 'rxdb/plugins/storage-memory';

import { createStandIns } from '../../dev/standIns/createStandIns';
import { createTestMap } from './createTestMap';
import { TEST_PACK_DIRECTORY } from './testPackDirectory';

/** 14:12 at the lake, on a summer day. */
const DEFAULT_TIME = '2026-07-06T12:12:00Z';

/** Returns a fresh device with the sample pack. Its data survives a restart of the app. */
export function createTestDevice({ time = DEFAULT_TIME, rxStorage = getRxStorageMemory() } = {}) {
  const { TestMap, recording } = createTestMap();
  const standIns = createStandIns({
    wallTimeMs: Date.parse(time),
    databaseName: `test_${randomUUID()}`,
    rxStorage,
    mapViews: { ChartMap: TestMap, GoogleMap: null },
    readBundledFile: async (fileName) =>
      new Uint8Array(await readFile(join(TEST_PACK_DIRECTORY, fileName))),
  });
  return { ...standIns, mapRecording: recording };
}
