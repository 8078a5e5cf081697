import { Platform } from 'react-native';
import { PERMISSIONS } from 'react-native-permissions';

import { createLocationPermissions } from './locationPermissions';

const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION, ACCESS_BACKGROUND_LOCATION } =
  PERMISSIONS.ANDROID;
const { LOCATION_WHEN_IN_USE, LOCATION_ALWAYS } = PERMISSIONS.IOS;

const mockSystem = { statuses: {} as Record<string, string>, answer: 'granted', accuracy: 'full' };
jest.mock('react-native-permissions', () => {
  const check = async (name: string) => mockSystem.statuses[name] ?? 'denied';
  async function request(name: string) {
    // A refusal leaves the result of a check unchanged on Android.
    if (mockSystem.answer === 'granted') {
      mockSystem.statuses[name] = 'granted';
    }
    return mockSystem.answer;
  }
  const mapNames = (getStatus: typeof check) => async (names: string[]) =>
    Object.fromEntries(await Promise.all(names.map(async (name) => [name, await getStatus(name)])));
  return {
    PERMISSIONS: require('react-native-permissions/mock').PERMISSIONS,
    check,
    request,
    checkMultiple: mapNames(check),
    requestMultiple: mapNames(request),
    checkLocationAccuracy: async () => mockSystem.accuracy,
    openSettings: () => Promise.reject(new Error('E_INVALID_ACTIVITY')),
  };
});

function createPermissions(platform: 'android' | 'ios', system: Partial<typeof mockSystem> = {}) {
  jest.replaceProperty(Platform, 'OS', platform);
  Object.assign(mockSystem, { statuses: {}, answer: 'granted', accuracy: 'full' }, system);
  return createLocationPermissions({ reportError: jest.fn() });
}

describe.each(['android', 'ios'] as const)('on %s', (platform) => {
  test('a fresh install is undetermined', async () => {
    const status = await createPermissions(platform).getStatus();
    expect(status).toEqual({ access: 'undetermined', isBackgroundGranted: false });
  });

  test('foreground access excludes the background', async () => {
    const status = await createPermissions(platform).requestForeground();
    expect(status).toEqual({ access: 'precise', isBackgroundGranted: false });
  });

  test('background access follows foreground access', async () => {
    const permissions = createPermissions(platform);
    await permissions.requestForeground();
    expect((await permissions.requestBackground()).isBackgroundGranted).toBe(true);
  });

  test('openSettings does not reject', async () => {
    await expect(createPermissions(platform).openSettings()).resolves.toBeUndefined();
  });
});

test.each([
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
])('after Android answers a request with %s, access stays %s', async (answer, access) => {
  const permissions = createPermissions('android', { answer });
  await permissions.requestForeground();
  expect((await permissions.getStatus()).access).toBe(access);
});

test('the coarse location alone is approximate on Android', async () => {
  const statuses = { [ACCESS_COARSE_LOCATION]: 'granted' };
  expect((await createPermissions('android', { statuses }).getStatus()).access).toBe('approximate');
});

test('before Android 10, foreground access includes the background', async () => {
  const statuses = {
    [ACCESS_FINE_LOCATION]: 'granted',
    [ACCESS_COARSE_LOCATION]: 'granted',
    [ACCESS_BACKGROUND_LOCATION]: 'unavailable',
  };
  const status = await createPermissions('android', { statuses }).getStatus();
  expect(status.isBackgroundGranted).toBe(true);
});

test('reduced accuracy is approximate on iOS', async () => {
  const permissions = createPermissions('ios', { accuracy: 'reduced' });
  expect((await permissions.requestForeground()).access).toBe('approximate');
});

test.each(['blocked', 'unavailable'])('the iOS status %s is denied', async (nativeStatus) => {
  const statuses = { [LOCATION_WHEN_IN_USE]: nativeStatus, [LOCATION_ALWAYS]: nativeStatus };
  const status = await createPermissions('ios', { statuses }).getStatus();
  expect(status).toEqual({ access: 'denied', isBackgroundGranted: false });
});
