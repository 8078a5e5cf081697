import type { LatLon } from '../../../contracts/common';
import { calculateDestination } from '../../../src/geo/sphere';
import type { AppPage } from '../../browser/AppPage';
import { ZONE_POSITIONS } from '../../simulation/zonePositions';
import type { Scenario } from '../Scenario';

const {
  breitenacherried,
  harderband,
  isleten,
  isletenBeach,
  lucerneBay,
  northOfShoreZone,
  openWater,
  outerShoreZone,
  rigi,
} = ZONE_POSITIONS;
const URNERSEE = { lat: 46.928, lon: 8.606 };

async function tapMapAt(app: AppPage, position: LatLon): Promise<void> {
  await app.waitUntilSettled();
  await app.simulateLeg({ from: position });
  // At this zoom, no marker's hit area reaches the position.
  await app.pressButton(app.t('map.zoomIn'));
  await app.pressButton(app.t('map.zoomIn'));
  await app.tapMapCenter();
}

export const scenarios: Scenario[] = [
  {
    name: 'zones-open-water',
    prepareScreen: (app) => app.simulateLeg({ from: URNERSEE, speedKmh: 18, headingDeg: 170 }),
  },
  {
    name: 'zones-advance-warning',
    prepareScreen: (app) =>
      app.simulateLeg({ from: northOfShoreZone, speedKmh: 38, headingDeg: 180, durationS: 1 }),
  },
  {
    name: 'zones-speeding',
    prepareScreen: (app) =>
      app.simulateLeg({ from: outerShoreZone, speedKmh: 15, headingDeg: 120, durationS: 6 }),
  },
  {
    name: 'zones-closed-area-ahead',
    prepareScreen: (app) =>
      app.simulateLeg({
        from: calculateDestination(harderband, 50, 150),
        speedKmh: 25,
        headingDeg: 230,
      }),
  },
  { name: 'zones-closed-area', prepareScreen: (app) => app.simulateLeg({ from: harderband }) },
  {
    name: 'zones-protected-area',
    prepareScreen: (app) => app.simulateLeg({ from: breitenacherried }),
  },
  {
    name: 'zones-on-land',
    prepareScreen: (app) => app.simulateLeg({ from: rigi, speedKmh: 104 }),
  },
  {
    name: 'zones-at-shore',
    options: { settings: { activity: 'kitesurf' } },
    prepareScreen: (app) => app.simulateLeg({ from: isletenBeach }),
  },
  {
    name: 'zones-rules-here',
    options: { settings: { activity: 'wakeboard' } },
    async prepareScreen(app) {
      await app.simulateLeg({ from: isleten });
      await app.pressButton(new RegExp(app.t('zones.rulesHere')));
    },
  },
  {
    name: 'zones-rules-paddle',
    options: { settings: { activity: 'paddle' } },
    async prepareScreen(app) {
      await app.simulateLeg({ from: openWater });
      await app.pressButton(new RegExp(app.t('zones.rulesHere')));
    },
  },
  {
    name: 'zones-rules-without-fix',
    prepareScreen: (app) => app.pressButton(new RegExp(app.t('zones.rulesHere'))),
  },
  { name: 'zones-sheet-sport-ban', prepareScreen: (app) => tapMapAt(app, lucerneBay) },
  {
    name: 'zones-sheet-seasonal',
    options: { settings: { activity: 'kitesurf' } },
    prepareScreen: (app) => tapMapAt(app, isleten),
  },
  { name: 'zones-sheet-open-water', prepareScreen: (app) => tapMapAt(app, openWater) },
  { name: 'zones-sheet-land', prepareScreen: (app) => tapMapAt(app, rigi) },
  {
    name: 'zones-layers',
    options: { settings: { activity: 'sail' } },
    prepareScreen: (app) => app.pressButton(app.t('map.layers')),
  },
];
