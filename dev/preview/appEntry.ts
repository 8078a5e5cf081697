import './previewHandle';

import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { getRxStorageLocalstorage } from 'rxdb/plugins/storage-localstorage';

import { createHttpBackend } from '../../src/adapters/network/createHttpBackend';
import { createApp } from '../../src/app/createApp';
import type { NetworkServices } from '../../src/services/NetworkServices';
import { simulateLeg } from '../simulation/simulateLeg';
import { createStandIns, type StandIns } from '../standIns/createStandIns';
import { GOOGLE_MAP_STAND_INS } from '../standIns/map/googleMapStandIns';
import { WebChartMap } from '../standIns/map/WebChartMap';
import { createFetchDownloader } from '../standIns/network/createFetchDownloader';
import { createBlobUrl } from './createBlobUrl';
import { deferMap } from './deferMap';
import { emulateFontScale } from './emulateFontScale';
import { type LaunchOptions, parseLaunchOptions } from './launchOptions';

const CLOCK_TICK_MS = 100;

function createPreviewDevice(options: LaunchOptions, backendUrl: string | null): StandIns {
  const { pausedAt, languageTag = navigator.language, fontScale = 1 } = options;
  const { isOnline = backendUrl !== null } = options;
  const standIns = createStandIns({
    wallTimeMs: pausedAt === undefined ? Date.now() : Date.parse(pausedAt),
    databaseName: 'preview',
    rxStorage: getRxStorageLocalstorage(),
    mapViews: {
      ChartMap: options.isMapDeferred ? deferMap(WebChartMap) : WebChartMap,
      GoogleMap: options.googleMap ? GOOGLE_MAP_STAND_INS[options.googleMap] : null,
    },
    readBundledFile: async (fileName) => (await fetch(`/${fileName}`)).bytes(),
    createFileUrl: createBlobUrl,
  });
  standIns.systemPreferences.setState({ languageTags: [languageTag], fontScale });
  standIns.connectivity.setState({ isOnline, isUnmetered: isOnline });
  standIns.locationPermissions.status = options.permission ?? standIns.locationPermissions.status;
  standIns.databaseStorage.isDamaged = options.isDatabaseDamaged ?? false;
  if (pausedAt === undefined) {
    setInterval(() => standIns.clock.advanceTime(CLOCK_TICK_MS), CLOCK_TICK_MS);
  }
  if (fontScale !== 1) {
    emulateFontScale(fontScale);
  }
  return standIns;
}

function selectNetwork(standIns: StandIns, backendUrl: string | null): NetworkServices {
  return backendUrl === null
    ? standIns.network
    : { backend: createHttpBackend(backendUrl, createFetchDownloader(standIns.fileSystem)) };
}

async function startPreview(options: LaunchOptions): Promise<void> {
  const { backendUrl = __BACKEND_URL__ } = options;
  const standIns = createPreviewDevice(options, backendUrl);
  const app = createApp({ ...standIns, network: selectNetwork(standIns, backendUrl) });

  function getRuntime() {
    const state = app.startup.getState();
    if (state.status !== 'ready') {
      throw new Error(`Startup status is "${state.status}", expected "ready"`);
    }
    return state.runtime;
  }

  await app.startup.startApp();
  if (options.settings && app.startup.getState().status === 'ready') {
    await getRuntime().settingsStore.updateSettings(options.settings);
  }
  createRoot(document.getElementById('root')!).render(createElement(app.Root));
  window.preview = { app, standIns, getRuntime, simulateLeg: (leg) => simulateLeg(standIns, leg) };
}

void startPreview(parseLaunchOptions(location.search));
