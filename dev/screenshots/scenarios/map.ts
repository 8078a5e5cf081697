import type { LatLon } from '../../../contracts/common';
import type { AppPage } from '../../browser/AppPage';
import type { Scenario } from '../Scenario';

const URNERSEE = { lat: 46.928, lon: 8.603 };
const OFF_VITZNAU = { lat: 47.0065, lon: 8.4795 };
/** In the shore zone of the sample pack too. */
const VITZNAU_SHORE = { lat: 47.0045, lon: 8.4815 };
const LUCERNE_BAY = { lat: 47.051, lon: 8.3185 };
const TELLSPLATTE = { lat: 46.9337, lon: 8.6115 };
const HERGISWIL_PORT = { name: 'Bootshafen Hergiswil', lat: 46.98034, lon: 8.31303 };
const LAKE_ZURICH = { lat: 47.3, lon: 8.57 };

function crossUrnersee(app: AppPage) {
  return app.simulateLeg({ from: URNERSEE, speedKmh: 18, headingDeg: 160, durationS: 4 });
}

async function showUrnerseeCrossing(app: AppPage) {
  await crossUrnersee(app);
  await app.pressButton(app.t('map.zoomOut'));
}

async function goTo(app: AppPage, destination: LatLon & { name: string }) {
  await app.page.evaluate(
    (place) => window.preview.getRuntime().goToStore.setDestination(place),
    destination,
  );
}

function createPermissionScenario(access: 'undetermined' | 'denied' | 'approximate'): Scenario {
  return {
    name: `map-permission-${access}`,
    options: { permission: { access, isBackgroundGranted: false } },
  };
}

export const scenarios: Scenario[] = [
  { name: 'map-no-fix' },
  {
    name: 'map-under-way',
    prepareScreen: showUrnerseeCrossing,
  },
  {
    name: 'map-speeding',
    options: { isOnline: true },
    async prepareScreen(app) {
      await app.simulateLeg({ from: VITZNAU_SHORE, speedKmh: 15, headingDeg: 195, durationS: 6 });
      await app.page.getByText(app.t('zones.alert.speeding')).waitFor();
      await app.pressButton(app.t('map.zoomOut'));
    },
  },
  {
    name: 'map-poor-fix',
    async prepareScreen(app) {
      await app.simulateLeg({ from: OFF_VITZNAU });
      await app.waitUntilSettled();
      await app.simulateLeg({ from: OFF_VITZNAU, accuracyM: 120, durationS: 2 });
    },
  },
  {
    name: 'map-places-sheet',
    async prepareScreen(app) {
      await app.simulateLeg({ from: TELLSPLATTE });
      await app.pressButton(app.t('map.zoomOut'));
      await app.tapMapCenter();
    },
  },
  {
    name: 'map-tiles-unavailable',
    options: { googleMap: 'without_tiles', settings: { baseMap: 'google' } },
    prepareScreen: showUrnerseeCrossing,
  },
  {
    name: 'map-google-timeout',
    options: { googleMap: 'unreachable', settings: { baseMap: 'google' } },
    async prepareScreen(app) {
      await app.waitUntilSettled();
      await app.advanceTime(10_000);
    },
  },
  {
    name: 'map-base-map-choice',
    options: { googleMap: 'without_tiles' },
    async prepareScreen(app) {
      await app.pressButton(app.t('map.layers'));
      await app.page.getByText(app.t('chart.googleMapHint')).scrollIntoViewIfNeeded();
    },
  },
  createPermissionScenario('undetermined'),
  createPermissionScenario('denied'),
  createPermissionScenario('approximate'),
  { name: 'map-outside-coverage', prepareScreen: (app) => app.simulateLeg({ from: LAKE_ZURICH }) },
  {
    name: 'map-anchor-armed',
    async prepareScreen(app) {
      await app.simulateLeg({ from: OFF_VITZNAU });
      await app.page.evaluate(
        (center) => window.preview.getRuntime().anchorWatch.armWatch({ center, radiusM: 60 }),
        OFF_VITZNAU,
      );
      await app.simulateLeg({ from: OFF_VITZNAU, speedKmh: 1.5, headingDeg: 220, durationS: 45 });
      await app.pressButton(app.t('map.zoomIn'));
      await app.pressButton(app.t('map.zoomIn'));
    },
  },
  {
    name: 'map-nearest-port',
    async prepareScreen(app) {
      await crossUrnersee(app);
      await app.pressButton(app.t('map.tools.nearestPort.name'));
    },
  },
  {
    name: 'map-nearest-port-without-fix',
    prepareScreen: (app) => app.pressButton(app.t('map.tools.nearestPort.name')),
  },
  {
    name: 'map-go-to-while-speeding',
    async prepareScreen(app) {
      await app.simulateLeg({ from: LUCERNE_BAY, speedKmh: 15, headingDeg: 80, durationS: 6 });
      await goTo(app, HERGISWIL_PORT);
    },
  },
  {
    name: 'map-go-to-with-warning',
    async prepareScreen(app) {
      await app.simulateLeg({ from: LUCERNE_BAY, speedKmh: 8, headingDeg: 80, durationS: 3 });
      await goTo(app, HERGISWIL_PORT);
    },
  },
  {
    name: 'map-go-to-arrived',
    async prepareScreen(app) {
      await goTo(app, { name: 'Vitznau', ...OFF_VITZNAU });
      await app.waitUntilSettled();
      await app.simulateLeg({ from: OFF_VITZNAU, durationS: 3 });
    },
  },
];
