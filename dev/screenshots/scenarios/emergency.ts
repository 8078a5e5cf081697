import type { AppPage } from '../../browser/AppPage';
import type { Scenario } from '../Scenario';

const OFF_ISLETEN = { lat: 46.92249, lon: 8.59961 };

async function openEmergency(app: AppPage): Promise<void> {
  await app.openStackScreen('Emergency');
  await app.simulateLeg({ from: OFF_ISLETEN });
}

async function markOverboard(app: AppPage): Promise<void> {
  await openEmergency(app);
  await app.pressButton(app.t('emergency.overboard.title'));
  await app.simulateLeg({ from: OFF_ISLETEN, speedKmh: 18, headingDeg: 30, durationS: 24 });
}

export const scenarios: Scenario[] = [
  { name: 'emergency', prepareScreen: openEmergency },
  {
    name: 'emergency-last-known-position',
    async prepareScreen(app) {
      await openEmergency(app);
      await app.advanceTime(180_000);
    },
  },
  { name: 'emergency-overboard', prepareScreen: markOverboard },
  {
    name: 'emergency-overboard-map',
    async prepareScreen(app) {
      await markOverboard(app);
      await app.pressButton(app.t('common.showOnMap'));
    },
  },
  {
    name: 'emergency-no-position',
    options: { permission: { access: 'denied', isBackgroundGranted: false } },
    async prepareScreen(app) {
      await app.page.evaluate(() => (window.preview.standIns.externalApps.hasTelephony = false));
      await openEmergency(app);
      await app.pressButton(app.t('emergency.overboard.title'));
    },
  },
];
