import { createTestDevice } from '../../../test/support/createTestDevice';
import { openPermissionStore } from './permissionStore';

async function openStore(access) {
  const device = createTestDevice();
  device.locationPermissions.status = { access, isBackgroundGranted: false };
  return { device, store: await openPermissionStore(device) };
}

test('the store opens with the present status', async () => {
  const { store } = await openStore('approximate');
  expect(store.getState()).toEqual({ access: 'approximate', isBackgroundGranted: false });
});

test('a refused prompt gives denied', async () => {
  const { device, store } = await openStore('undetermined');
  device.locationPermissions.promptAnswer = 'refuse';
  await store.requestForeground();
  expect(store.getState().access).toBe('denied');
});

test('a granted background prompt is recorded', async () => {
  const { store } = await openStore('precise');
  await store.requestBackground();
  expect(store.getState().isBackgroundGranted).toBe(true);
});

test('a change in the system settings is noticed on return to the app', async () => {
  const { device, store } = await openStore('denied');
  device.locationPermissions.status = { access: 'precise', isBackgroundGranted: false };
  const nextStatus = new Promise((resolve) => store.subscribe(resolve));
  device.appLifecycle.setState({ isForeground: true });
  expect((await nextStatus).access).toBe('precise');
});

test('a failed check keeps the status and is reported', async () => {
  const { device, store } = await openStore('precise');
  device.locationPermissions.getStatus = () => Promise.reject(new Error('Check failed'));
  await store.refreshStatus();
  expect(store.getState().access).toBe('precise');
  expect(device.crashReporter.errorCodes).toEqual(['permission_check_failed']);
});
