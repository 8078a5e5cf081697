import { simulateLeg } from '../../../dev/simulation/simulateLeg';
import { createTestDevice } from '../../../test/support/createTestDevice';
import { createLocationFeed } from './locationFeed';
import { openPermissionStore } from './permissionStore';

const POSITION = { lat: 47, lon: 8.5 };

async function createFeed(access = 'precise') {
  const device = createTestDevice();
  device.locationPermissions.status = { access, isBackgroundGranted: true };
  const permissionStore = await openPermissionStore(device);
  const feed = createLocationFeed(device, permissionStore);
  return { device, feed, permissionStore, source: device.locationSource };
}

test('a listener alone does not start the source', async () => {
  const { feed, source } = await createFeed();
  feed.addListener(jest.fn());
  expect(source.subscription).toBeNull();
});

test('every listener receives a fix', async () => {
  const { device, feed } = await createFeed();
  const listeners = [jest.fn(), jest.fn()];
  listeners.forEach(feed.addListener);
  feed.requestUpdates({ isBackgroundEnabled: false });
  simulateLeg(device, { from: POSITION });
  expect(listeners.map((listener) => listener.mock.calls.length)).toEqual([1, 1]);
});

test('the source runs until the last request is released', async () => {
  const { feed, source } = await createFeed();
  const releaseFirst = feed.requestUpdates({ isBackgroundEnabled: false });
  const releaseSecond = feed.requestUpdates({ isBackgroundEnabled: false });
  releaseFirst();
  expect(source.subscription).not.toBeNull();
  releaseSecond();
  expect(source.subscription).toBeNull();
});

test('background updates last as long as a request needs them', async () => {
  const { feed, source } = await createFeed();
  feed.requestUpdates({ isBackgroundEnabled: false });
  const releaseBackground = feed.requestUpdates({ isBackgroundEnabled: true });
  expect(source.subscription.isBackgroundEnabled).toBe(true);
  releaseBackground();
  expect(source.subscription.isBackgroundEnabled).toBe(false);
});

test('a request waits for the permission', async () => {
  const { feed, permissionStore, source } = await createFeed('undetermined');
  feed.requestUpdates({ isBackgroundEnabled: false });
  expect(source.subscription).toBeNull();
  await permissionStore.requestForeground();
  expect(source.subscription).not.toBeNull();
});

test('a revoked permission stops the source', async () => {
  const { device, feed, permissionStore, source } = await createFeed();
  feed.requestUpdates({ isBackgroundEnabled: false });
  device.locationPermissions.status = { access: 'denied', isBackgroundGranted: false };
  await permissionStore.refreshStatus();
  expect(source.subscription).toBeNull();
});

test('a cached first fix is dropped, and the next one is delivered', async () => {
  const { device, feed, source } = await createFeed();
  const listener = jest.fn();
  feed.addListener(listener);
  feed.requestUpdates({ isBackgroundEnabled: false });
  source.emitFix({ ...POSITION, timestampMs: 0, accuracyM: 5, speedMps: 0, headingDeg: 0 });
  expect(listener).not.toHaveBeenCalled();
  simulateLeg(device, { from: POSITION });
  expect(listener).toHaveBeenCalledTimes(1);
});
