import type { QueryClient } from '@tanstack/react-query';
import type { i18n } from 'i18next';

import { type AnchorWatch, openAnchorWatch } from '../features/anchor-watch/anchorWatch';
import { startConditionsRefresh } from '../features/conditions/conditionsQuery';
import { openPackStore } from '../features/content-pack/packStore';
import { openPackUpdater, type PackUpdater } from '../features/content-pack/update/packUpdater';
import { openOverboardStore, type OverboardStore } from '../features/emergency/overboardStore';
import { createGoToStore, type GoToStore } from '../features/go-to/goToStore';
import { openResponseCache } from '../features/online/responseCache';
import { openPointStore, type PointStore } from '../features/points/pointStore';
import { createLocationFeed } from '../features/position/locationFeed';
import { openPermissionStore } from '../features/position/permissionStore';
import { createPositionTracker, type PositionTracker } from '../features/position/positionTracker';
import { applyLanguageSetting } from '../features/settings/applyLanguageSetting';
import { openSettingsStore } from '../features/settings/settingsStore';
import { createZoneMonitor, type ZoneMonitor } from '../features/zones/zoneMonitor';
import type { Services } from '../services/Services';
import { openDatabase } from '../storage/openDatabase';
import type { CoreRuntime } from './coreRuntime';

/** The app's long-lived state. It lives outside React, so the safety logic needs no screen. */
export interface Runtime extends CoreRuntime {
  positionTracker: PositionTracker;
  zoneMonitor: ZoneMonitor;
  anchorWatch: AnchorWatch;
  pointStore: PointStore;
  overboardStore: OverboardStore;
  goToStore: GoToStore;
  queryClient: QueryClient;
  /** Null in a build without a backend address. */
  packUpdater: PackUpdater | null;
}

export type Cleanup = () => unknown;

/**
 * Opens every store. Each cleanup goes to `addCleanup` as soon as it exists, so that the caller
 * can also undo a start that fails halfway.
 */
export async function startRuntime(
  services: Services,
  i18n: i18n,
  addCleanup: (cleanup: Cleanup) => void,
): Promise<Runtime> {
  function trackResource<Resource extends { dispose: Cleanup }>(resource: Resource): Resource {
    addCleanup(() => resource.dispose());
    return resource;
  }

  const database = await openDatabase(services.databaseStorage);
  addCleanup(() => database.close());
  const settingsStore = await openSettingsStore(database, services.crashReporter);
  addCleanup(applyLanguageSetting(i18n, settingsStore, services.systemPreferences));
  const packStore = await openPackStore(database, services);
  const permissionStore = trackResource(await openPermissionStore(services));
  const locationFeed = trackResource(createLocationFeed(services, permissionStore));
  const core = {
    services,
    i18n,
    database,
    settingsStore,
    packStore,
    permissionStore,
    locationFeed,
  };

  const anchorWatch = trackResource(await openAnchorWatch(core));
  const positionTracker = trackResource(createPositionTracker(core));
  const { queryClient } = trackResource(await openResponseCache(core));
  addCleanup(startConditionsRefresh(services, queryClient));
  const packUpdater = await openPackUpdater(core, anchorWatch);
  addCleanup(() => packUpdater?.dispose());
  return {
    ...core,
    queryClient,
    packUpdater,
    anchorWatch,
    positionTracker,
    zoneMonitor: trackResource(createZoneMonitor(core, positionTracker)),
    pointStore: await openPointStore(core),
    overboardStore: trackResource(await openOverboardStore(core, positionTracker)),
    goToStore: createGoToStore(core),
  };
}
