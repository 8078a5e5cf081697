import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';

import { ManualClock } from '../../dev/standIns/ManualClock';
import { createLocationSource } from './geolocation';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(),
  clearWatch: jest.fn(),
}));

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

function subscribeOnPlatform(platform, isBackgroundEnabled = true) {
  jest.replaceProperty(Platform, 'OS', platform);
  const clock = new ManualClock(0);
  const source = createLocationSource(clock);
  const onFix = jest.fn();
  const unsubscribe = source.subscribe({ isBackgroundEnabled }, onFix);
  return { clock, source, onFix, unsubscribe };
}

function emitPosition(accuracy) {
  const coords = { latitude: 47, longitude: 8.4, accuracy, speed: -1, heading: 90 };
  Geolocation.watchPosition.mock.lastCall[0]({ coords, timestamp: 1_000 });
}

const emitError = () => Geolocation.watchPosition.mock.lastCall[1]({ code: 2 });

test('the watch asks for every high-accuracy fix', () => {
  subscribeOnPlatform('ios');
  expect(Geolocation.watchPosition.mock.lastCall[2]).toEqual({
    enableHighAccuracy: true,
    distanceFilter: 0,
  });
});

test.each([true, false])('background updates are explicitly set to %s', (isEnabled) => {
  subscribeOnPlatform('ios', isEnabled);
  expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith({
    skipPermissionRequests: true,
    locationProvider: 'android',
    enableBackgroundLocationUpdates: isEnabled,
  });
});

test('a position arrives with its values unchanged', () => {
  const { onFix } = subscribeOnPlatform('ios');
  emitPosition(4);
  expect(onFix).toHaveBeenCalledWith({
    timestampMs: 1_000,
    lat: 47,
    lon: 8.4,
    accuracyM: 4,
    speedMps: -1,
    headingDeg: 90,
  });
});

test.each([
  ['ios', 'negative'],
  ['android', 'zero'],
])('%s reports missing values as %s', (platform, convention) => {
  expect(subscribeOnPlatform(platform).source.missingValueConvention).toBe(convention);
});

test('Android clears and restarts the watch 5 s after an error', () => {
  const { clock } = subscribeOnPlatform('android');
  emitError();
  clock.advanceTime(5_000);
  expect(Geolocation.clearWatch).toHaveBeenCalledTimes(1);
  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(2);
});

test.each([
  ['no fix', null, 120_000],
  ['a 50 m fix', 50, 30_000],
  ['a 51 m fix', 51, 120_000],
])('after %s (accuracy %s), Android restarts the watch at %i ms', (_name, accuracyM, delayMs) => {
  const { clock } = subscribeOnPlatform('android');
  if (accuracyM !== null) {
    emitPosition(accuracyM);
  }
  clock.advanceTime(delayMs - 1);
  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
  clock.advanceTime(1);
  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(2);
});

test('iOS keeps its watch after an error', () => {
  const { clock } = subscribeOnPlatform('ios');
  emitError();
  clock.advanceTime(600_000);
  expect(Geolocation.clearWatch).not.toHaveBeenCalled();
});

test('no restart follows unsubscribing', () => {
  const { clock, unsubscribe } = subscribeOnPlatform('android');
  unsubscribe();
  clock.advanceTime(600_000);
  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
});
