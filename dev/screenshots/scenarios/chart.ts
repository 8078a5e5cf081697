import type { LatLon } from '../../../contracts/common';
import type { AppPage } from '../../browser/AppPage';
import type { Scenario } from '../Scenario';

const OFF_FLUELEN = { lat: 46.903, lon: 8.616 };
const HARDERBAND = { lat: 46.9255, lon: 8.591 };
const HOPFRAEBEN = { lat: 46.9945, lon: 8.5925 };
const OFF_WEGGIS = { lat: 47.026, lon: 8.44 };
const HORW_BAY = { lat: 47.0, lon: 8.322 };

function showPosition(position: LatLon, zoomOutCount = 0) {
  return async (app: AppPage) => {
    await app.simulateLeg({ from: position, speedKmh: 8, headingDeg: 320, durationS: 3 });
    for (let count = 0; count < zoomOutCount; count++) {
      await app.pressButton(app.t('map.zoomOut'));
    }
  };
}

export const scenarios: Scenario[] = [
  { name: 'chart-basin', prepareScreen: showPosition(OFF_WEGGIS, 2) },
  { name: 'chart-shore', prepareScreen: showPosition(OFF_WEGGIS) },
  { name: 'chart-nature', prepareScreen: showPosition(OFF_FLUELEN) },
  { name: 'chart-closed-area', prepareScreen: showPosition(HARDERBAND) },
  { name: 'chart-water-protection', prepareScreen: showPosition(HOPFRAEBEN) },
  {
    name: 'chart-wakeboard',
    options: { settings: { activity: 'wakeboard' } },
    prepareScreen: showPosition(HORW_BAY, 1),
  },
];
