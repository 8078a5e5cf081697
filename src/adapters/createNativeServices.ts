import type { Services } from '../services/Services';
import { createAnchorServices } from './anchor/createAnchorServices';
import { createAppLifecycle } from './appLifecycle';
import { readBuildSettings } from './buildSettings';
import { createConnectivity } from './connectivity';
import { crashReporter } from './crashes/crashReporter';
import { externalApps } from './externalApps';
import { createBundledPack } from './files/bundledPack';
import { documentExchange } from './files/documentExchange';
import { fileSystem } from './files/fileSystem';
import { createLocationSource } from './geolocation';
import { ChartMap } from './map/ChartMap';
import { GoogleMap } from './map/GoogleMap';
import { backgroundDownloader } from './network/backgroundDownloader';
import { createHttpBackend } from './network/createHttpBackend';
import { createLocationPermissions } from './permissions/locationPermissions';
import { createScreenWakeLock } from './screenWakeLock';
import { createDatabaseStorage } from './sqlite/createDatabaseStorage';
import { systemClock } from './systemClock';
import { createSystemPreferences } from './systemPreferences';
import { createWarningFeedback } from './warningFeedback';

export function createNativeServices(): Services {
  const { backendUrl, hasGoogleMapsKey } = readBuildSettings();
  const appLifecycle = createAppLifecycle();
  return {
    anchor: createAnchorServices(),
    appLifecycle,
    bundledPack: createBundledPack(),
    clock: systemClock,
    connectivity: createConnectivity(),
    crashReporter,
    databaseStorage: createDatabaseStorage(fileSystem),
    documentExchange,
    externalApps,
    fileSystem,
    locationPermissions: createLocationPermissions(crashReporter),
    locationSource: createLocationSource(),
    // Google's SDK crashes when a map is mounted without a key.
    mapViews: { ChartMap, GoogleMap: hasGoogleMapsKey ? GoogleMap : null },
    network: { backend: backendUrl ? createHttpBackend(backendUrl, backgroundDownloader) : null },
    screenWakeLock: createScreenWakeLock(appLifecycle),
    systemPreferences: createSystemPreferences(appLifecycle),
    warningFeedback: createWarningFeedback(crashReporter),
  };
}
