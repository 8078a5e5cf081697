import type { RxStorage } from 'rxdb';
import { createStore } from 'zustand/vanilla';

import type { BundledPack } from '../../src/services/BundledPack';
import type { MapViews } from '../../src/services/MapView';
import type { Services } from '../../src/services/Services';
import { createAnchorStandIns } from './anchor/createAnchorStandIns';
import { FakeDatabaseStorage } from './FakeDatabaseStorage';
import { FakeDocumentExchange } from './FakeDocumentExchange';
import { FakeLocationPermissions } from './FakeLocationPermissions';
import { FakeLocationSource } from './FakeLocationSource';
import { ManualClock } from './ManualClock';
import { type CreateFileUrl, MemoryFileSystem } from './MemoryFileSystem';
import { createNetworkStandIns } from './network/createNetworkStandIns';
import {
  CrashRecorder,
  ExternalAppsRecorder,
  WakeLockRecorder,
  WarningFeedbackRecorder,
} from './recorders';

interface StandInOptions {
  wallTimeMs: number;
  databaseName: string;
  rxStorage: RxStorage<unknown, unknown>;
  mapViews: MapViews;
  /** Reads `pack.json` or the zip from the pack builder's output. */
  readBundledFile(fileName: string): Promise<Uint8Array>;
  createFileUrl?: CreateFileUrl;
}

/** Returns a simulated device: offline, in the foreground, with every permission granted. */
export function createStandIns(options: StandInOptions) {
  const clock = new ManualClock(options.wallTimeMs);
  const connectivity = createStore<{ isOnline: boolean; isUnmetered: boolean }>(() => ({
    isOnline: false,
    isUnmetered: false,
  }));
  const fileSystem = new MemoryFileSystem(options.createFileUrl);
  const bundledPack: BundledPack = {
    readManifest: async () => new TextDecoder().decode(await options.readBundledFile('pack.json')),
    copyZip: async (fileName, destinationPath) =>
      fileSystem.writeFile(destinationPath, await options.readBundledFile(fileName)),
  };

  return {
    anchor: createAnchorStandIns(clock),
    appLifecycle: createStore<{ isForeground: boolean }>(() => ({ isForeground: true })),
    bundledPack,
    clock,
    connectivity,
    crashReporter: new CrashRecorder(),
    databaseStorage: new FakeDatabaseStorage(options.databaseName, options.rxStorage),
    documentExchange: new FakeDocumentExchange(),
    externalApps: new ExternalAppsRecorder(),
    fileSystem,
    locationPermissions: new FakeLocationPermissions(),
    locationSource: new FakeLocationSource(),
    mapViews: options.mapViews,
    network: createNetworkStandIns({ clock, connectivity, fileSystem }),
    screenWakeLock: new WakeLockRecorder(),
    systemPreferences: createStore(() => ({ languageTags: ['en-GB'], fontScale: 1 })),
    warningFeedback: new WarningFeedbackRecorder(),
  } satisfies Services;
}

export type StandIns = ReturnType<typeof createStandIns>;
