import { randomUUID } from 'node:crypto';

import { getRxStorageMemory } from 'rxdb/plugins/storage-memory';
import { createStore } from 'zustand/vanilla';

import { openAnchorWatch } from '../../src/features/anchor-watch/anchorWatch';
import type { Ring } from '../../src/features/anchor-watch/rules/anchorRule';
import { createLocationFeed } from '../../src/features/position/locationFeed';
import { openPermissionStore } from '../../src/features/position/permissionStore';
import { createI18n } from '../../src/i18n/createI18n';
import type { RawFix } from '../../src/services/LocationSource';
import { openDatabase } from '../../src/storage/openDatabase';
import { createAnchorStandIns } from '../standIns/anchor/createAnchorStandIns';
import { FakeDatabaseStorage } from '../standIns/FakeDatabaseStorage';
import { FakeLocationPermissions } from '../standIns/FakeLocationPermissions';
import { FakeLocationSource } from '../standIns/FakeLocationSource';
import { ManualClock } from '../standIns/ManualClock';
import { CrashRecorder } from '../standIns/recorders';

/** Arms the app's anchor watch on stand-ins, just before the wall-clock time `startTimeMs`. */
export async function startReplayWatch(ring: Ring, startTimeMs: number) {
  const clock = new ManualClock(startTimeMs);
  const services = {
    anchor: createAnchorStandIns(clock),
    appLifecycle: createStore(() => ({ isForeground: true })),
    clock,
    crashReporter: new CrashRecorder(),
    databaseStorage: new FakeDatabaseStorage(`replay_${randomUUID()}`, getRxStorageMemory()),
    locationPermissions: new FakeLocationPermissions(),
    locationSource: new FakeLocationSource(),
  };
  const database = await openDatabase(services.databaseStorage);
  const permissionStore = await openPermissionStore(services);
  const locationFeed = createLocationFeed(services, permissionStore);
  const i18n = createI18n('en');
  const watch = await openAnchorWatch({ services, database, i18n, locationFeed, permissionStore });

  // Arming needs a usable fix, which a track may lack, so the first one is placed on the anchor.
  locationFeed.requestUpdates({ isBackgroundEnabled: false });
  const armingFix = { timestampMs: startTimeMs - 1, accuracyM: 5, speedMps: 0, headingDeg: 0 };
  services.locationSource.emitFix({ ...ring.center, ...armingFix });
  const failure = await watch.armWatch(ring);
  if (failure !== null) {
    throw new Error(`armWatch failed with "${failure}"`);
  }

  let previousTimestampMs = startTimeMs;
  return {
    watch,
    services,
    /** Advances the clock to the fix, unless its timestamp is earlier than the previous one. */
    advanceToFix({ timestampMs }: RawFix): void {
      clock.advanceTime(Math.max(0, timestampMs - previousTimestampMs));
      previousTimestampMs = timestampMs;
    },
    async closeWatch(): Promise<void> {
      await watch.stopWatch();
      watch.dispose();
      await database.remove();
    },
  };
}
