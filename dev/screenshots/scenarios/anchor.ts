import type { LatLon } from '../../../contracts/common';
import { calculateDestination } from '../../../src/geo/sphere';
import type { AppPage } from '../../browser/AppPage';
import type { Scenario } from '../Scenario';

const OPEN_WATER = { lat: 47.0135, lon: 8.4 };
/** Off the Rütli, with the shore in view. */
const NEAR_SHORE = { lat: 46.9692, lon: 8.5947 };
const EVENING = { pausedAt: '2026-07-06T19:42:00Z' };

async function openScreen(app: AppPage): Promise<void> {
  await app.openDrawerScreen('AnchorWatch');
  await app.page.getByRole('slider').waitFor();
}

async function openWatch(app: AppPage, from: LatLon = OPEN_WATER): Promise<void> {
  await openScreen(app);
  await app.simulateLeg({ from, accuracyM: 4 });
}

/** Swings the boat south-west of the anchor for 40 minutes. */
async function swingBoat(app: AppPage, anchor: LatLon, rodeLengthM: number): Promise<void> {
  const positions = Array.from({ length: 240 }, (_, step) =>
    calculateDestination(
      anchor,
      262 - step * 0.12 + 20 * Math.sin(step / 5.4) + 6 * Math.sin(step / 13),
      rodeLengthM * (1 + 0.1 * Math.sin(step / 6.7) + 0.06 * Math.cos(step / 17)),
    ),
  );
  await app.page.evaluate((legStarts) => {
    for (const from of legStarts) {
      window.preview.simulateLeg({ from, accuracyM: 4, durationS: 9 });
    }
  }, positions);
}

async function armWatch(app: AppPage): Promise<void> {
  await openWatch(app);
  await app.pressButton(app.t('anchor.arm'));
  await app.page.getByRole('button', { name: app.t('anchor.stop.hold') }).waitFor();
  await swingBoat(app, OPEN_WATER, 19);
}

async function dragAnchor(app: AppPage): Promise<void> {
  await armWatch(app);
  const from = calculateDestination(OPEN_WATER, 235, 20);
  await app.simulateLeg({ from, headingDeg: 215, speedKmh: 1, accuracyM: 4, durationS: 90 });
}

async function revokePermission(app: AppPage): Promise<void> {
  await armWatch(app);
  await app.page.evaluate(async () => {
    window.preview.standIns.locationPermissions.status.isBackgroundGranted = false;
    await window.preview.getRuntime().permissionStore.refreshStatus();
  });
  await app.advanceTime(10_000);
}

async function armWithoutPermission(app: AppPage): Promise<void> {
  await openWatch(app);
  await app.page.evaluate(() => {
    const { locationPermissions } = window.preview.standIns;
    locationPermissions.status = { access: 'precise', isBackgroundGranted: false };
    locationPermissions.promptAnswer = 'refuse';
    return window.preview.getRuntime().permissionStore.refreshStatus();
  });
  await app.pressButton(app.t('anchor.arm'));
}

const preparations: Record<string, (app: AppPage) => Promise<unknown>> = {
  off: openWatch,
  'no-fix': openScreen,
  armed: armWatch,
  dragging: dragAnchor,
  async shore(app) {
    await openWatch(app, NEAR_SHORE);
    await app.page.evaluate(
      (center) => window.preview.getRuntime().anchorWatch.armWatch({ center, radiusM: 70 }),
      NEAR_SHORE,
    );
    await swingBoat(app, NEAR_SHORE, 40);
  },
  async adjust(app) {
    await openWatch(app);
    await app.pressButton(app.t('anchor.adjust.open'));
    await app.page.getByLabel(app.t('anchor.adjust.rodeLength')).fill('35');
    await app.page.getByLabel(app.t('anchor.adjust.boatLength')).fill('9.5');
    await app.page.getByLabel(app.t('anchor.adjust.bearing')).fill('400');
    await app.pressButton(app.t('anchor.adjust.setAnchor'));
  },
  async readiness(app) {
    await openWatch(app);
    await app.page.evaluate(() => {
      const { battery, systemSettings } = window.preview.standIns.anchor;
      battery.status = { levelPercent: 12, isCharging: false };
      systemSettings.status.batteryOptimization = false;
    });
    await app.pressButton(app.t('anchor.arm'));
  },
  disclosure: armWithoutPermission,
  async 'permission-refused'(app) {
    await armWithoutPermission(app);
    await app.pressButton(app.t('anchor.disclosure.accept'));
  },
  async test(app) {
    await openWatch(app);
    await app.pressButton(app.t('anchor.test.start'));
  },
  async silenced(app) {
    await dragAnchor(app);
    await app.pressButton(app.t('anchor.alarm.silence'));
    await app.advanceTime(8_000);
  },
  async 'gps-lost'(app) {
    await armWatch(app);
    await app.advanceTime(72_000);
  },
  interrupted: revokePermission,
  async 'permission-lost'(app) {
    await revokePermission(app);
    await app.pressButton(app.t('anchor.alarm.silence'));
  },
  async move(app) {
    await armWatch(app);
    const marker = app.page.getByTestId('anchor-marker');
    await marker.dragTo(marker, { targetPosition: { x: 50, y: 6 }, force: true });
    await app.page.getByRole('button', { name: app.t('anchor.move.confirm') }).waitFor();
  },
  async gap(app) {
    await openWatch(app);
    await app.page.evaluate(async (center) => {
      const { clock } = window.preview.standIns;
      clock.setWallTime(clock.getWallTimeMs() - 25 * 60_000);
      await window.preview.getRuntime().anchorWatch.armWatch({ center, radiusM: 30 });
    }, OPEN_WATER);
    await app.relaunchApp();
    await app.openDrawerScreen('AnchorWatch');
    await app.page.getByText(app.t('anchor.readout.noFix')).waitFor();
  },
};

export const scenarios: Scenario[] = Object.entries(preparations).map(([name, prepareScreen]) => ({
  name: `anchor-${name}`,
  options: EVENING,
  prepareScreen,
}));
