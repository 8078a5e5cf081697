import { simulateLeg } from '../../../dev/simulation/simulateLeg';
import { ZONE_POSITIONS } from '../../../dev/simulation/zonePositions';
import { startTestRuntime } from '../../../test/support/startTestRuntime';

const LEG = { from: ZONE_POSITIONS.openWater, speedKmh: 18, headingDeg: 90, durationS: 2 };

async function startUnderWay() {
  const runtime = await startTestRuntime();
  simulateLeg(runtime.device, LEG);
  return runtime;
}

test('a fix is good for 10 s', async () => {
  const { device, positionTracker } = await startUnderWay();
  device.clock.advanceTime(10_000);
  expect(positionTracker.getState()).toMatchObject({ quality: 'good', speedMps: 5 });
});

test('an older fix is stale, and keeps its position and heading', async () => {
  const { device, positionTracker } = await startUnderWay();
  const { fix } = positionTracker.getState();
  device.clock.advanceTime(10_001);
  expect(positionTracker.getState()).toEqual({
    fix,
    quality: 'stale',
    speedMps: null,
    headingDeg: 90,
    isUnderWay: false,
  });
});

test('location updates run only in the foreground', async () => {
  const { device } = await startUnderWay();
  device.appLifecycle.setState({ isForeground: false });
  expect(device.locationSource.subscription).toBeNull();
  device.appLifecycle.setState({ isForeground: true });
  expect(device.locationSource.subscription).toMatchObject({ isBackgroundEnabled: false });
});

test('a fix from before the background is stale, even if the clock stood still', async () => {
  const { device, positionTracker } = await startUnderWay();
  device.appLifecycle.setState({ isForeground: false });
  device.appLifecycle.setState({ isForeground: true });
  expect(positionTracker.getState().quality).toBe('stale');
});

test('speeds from before the background are not smoothed into the next one', async () => {
  const { device, positionTracker } = await startUnderWay();
  device.appLifecycle.setState({ isForeground: false });
  device.appLifecycle.setState({ isForeground: true });
  simulateLeg(device, { from: LEG.from });
  expect(positionTracker.getState().speedMps).toBe(0);
});

test("another feature's background fixes are ignored", async () => {
  const { device, locationFeed, positionTracker } = await startUnderWay();
  locationFeed.requestUpdates({ isBackgroundEnabled: true });
  device.appLifecycle.setState({ isForeground: false });
  simulateLeg(device, LEG);
  expect(positionTracker.getState().quality).toBe('stale');
});
