import type { i18n } from 'i18next';

import type { PackStore } from '../features/content-pack/packStore';
import type { LocationFeed } from '../features/position/locationFeed';
import type { PermissionStore } from '../features/position/permissionStore';
import type { SettingsStore } from '../features/settings/settingsStore';
import type { Services } from '../services/Services';
import type { Database } from '../storage/openDatabase';

/** What exists before the features start, and what they build on. */
export interface CoreRuntime {
  services: Services;
  i18n: i18n;
  database: Database;
  settingsStore: SettingsStore;
  packStore: PackStore;
  permissionStore: PermissionStore;
  locationFeed: LocationFeed;
}
