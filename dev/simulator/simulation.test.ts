import { calculateDistanceM } from '../../src/geo/sphere';
import { startWatchRuntime } from '../../test/support/anchorWatch';
import { createTestDevice } from '../../test/support/createTestDevice';
import { ROUTES } from './routes';
import { createSimulation } from './simulation';

const START_TIME_MS = Date.parse('2026-07-06T12:00:00Z');

let simulation;
let device;
let fixes;

beforeEach(() => {
  simulation = createSimulation(START_TIME_MS);
  device = createTestDevice();
  fixes = [];
  device.locationSource.subscribe({ isBackgroundEnabled: false }, (fix) => fixes.push(fix));
  simulation.advanceDevice(device, 0);
});

test('the boat moves at the chosen speed, with one fix a second', () => {
  simulation.updateControls({ speedKmh: 18 });
  simulation.advanceDevice(device, 3_000);
  const distancesM = fixes.map((fix) => calculateDistanceM(ROUTES.crossing.waypoints[0], fix));
  expect(distancesM.map(Math.round)).toEqual([5, 10, 15]);
});

test('no fix arrives without a GPS signal', () => {
  simulation.updateControls({ hasGpsSignal: false });
  simulation.advanceDevice(device, 3_000);
  expect(fixes).toEqual([]);
});

test('no fix arrives without the permission', () => {
  simulation.setPermission({ access: 'denied', isBackgroundGranted: false });
  simulation.advanceDevice(device, 3_000);
  expect(fixes).toEqual([]);
});

test('the approximate permission degrades the accuracy', () => {
  simulation.setPermission({ access: 'approximate', isBackgroundGranted: false });
  simulation.advanceDevice(device, 1_000);
  expect(fixes).toMatchObject([{ accuracyM: 2_000 }]);
});

test('the clock rate multiplies the passing time', () => {
  simulation.updateControls({ clockRate: 60 });
  simulation.advanceDevice(device, 1_000);
  expect(device.clock.getWallTimeMs()).toBe(START_TIME_MS + 60_000);
});

test('a restarted app gets the same time, network and battery', () => {
  simulation.updateControls({ isOnline: true, batteryPercent: 12 });
  simulation.advanceDevice(device, 5_000);
  const nextDevice = createTestDevice();
  simulation.advanceDevice(nextDevice, 0);

  expect(nextDevice.clock.getWallTimeMs()).toBe(START_TIME_MS + 5_000);
  expect(nextDevice.connectivity.getState().isOnline).toBe(true);
  expect(nextDevice.anchor.battery.status.levelPercent).toBe(12);
});

describe('with an armed anchor watch', () => {
  beforeEach(async () => {
    const app = await startWatchRuntime();
    device = app.device;
    simulation.selectRoute('atAnchor');
    simulation.advanceDevice(device, 60_000);
    expect(
      await app.watch.armWatch({ center: ROUTES.atAnchor.waypoints[0], radiusM: 30 }),
    ).toBeNull();
  });

  test('the route "At anchor" raises no alarm', () => {
    simulation.advanceDevice(device, 600_000);
    expect(simulation.store.getState().isAlarmSounding).toBe(false);
  });

  test('the route "Dragging anchor" sounds the alarm within a minute', () => {
    simulation.selectRoute('draggingAnchor');
    simulation.advanceDevice(device, 60_000);
    expect(simulation.store.getState().isAlarmSounding).toBe(true);
  });
});
