import type { AnchorServices } from './AnchorServices';
import type { BundledPack } from './BundledPack';
import type { Clock } from './Clock';
import type { CrashReporter } from './CrashReporter';
import type { DatabaseStorage } from './DatabaseStorage';
import type { AppLifecycle, Connectivity, SystemPreferences } from './DeviceStatus';
import type { DocumentExchange } from './DocumentExchange';
import type { ExternalApps } from './ExternalApps';
import type { FileSystem } from './FileSystem';
import type { LocationPermissions } from './LocationPermissions';
import type { LocationSource } from './LocationSource';
import type { MapViews } from './MapView';
import type { NetworkServices } from './NetworkServices';
import type { ScreenWakeLock } from './ScreenWakeLock';
import type { WarningFeedback } from './WarningFeedback';

/** Everything outside the app's own code. An entry point passes adapters or stand-ins. */
export interface Services {
  anchor: AnchorServices;
  appLifecycle: AppLifecycle;
  bundledPack: BundledPack;
  clock: Clock;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  databaseStorage: DatabaseStorage;
  documentExchange: DocumentExchange;
  externalApps: ExternalApps;
  fileSystem: FileSystem;
  locationPermissions: LocationPermissions;
  locationSource: LocationSource;
  mapViews: MapViews;
  network: NetworkServices;
  screenWakeLock: ScreenWakeLock;
  systemPreferences: SystemPreferences;
  warningFeedback: WarningFeedback;
}
