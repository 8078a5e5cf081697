import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

const WIFI = { type: 'wifi', isConnected: true, details: { isConnectionExpensive: false } };
const CELLULAR = { type: 'cellular', isConnected: true, details: { isConnectionExpensive: true } };

// The library's JavaScript runs unchanged, on a fake of its native module.
NativeModules.RNCNetInfo = {
  configure: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getCurrentState: () => new Promise(() => undefined),
};
const { createConnectivity } = require('./connectivity') as typeof import('./connectivity');

function emitNativeState(state: object): void {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', WIFI, { isOnline: true, isUnmetered: true }],
  ['ios', CELLULAR, { isOnline: true, isUnmetered: false }],
  ['ios', { type: 'none', isConnected: false }, { isOnline: false, isUnmetered: false }],
  ['android', { ...WIFI, isInternetReachable: true }, { isOnline: true, isUnmetered: true }],
  ['android', { ...WIFI, isInternetReachable: false }, { isOnline: false, isUnmetered: false }],
] as const)('%s maps %j', (platform, nativeState, expectedState) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const connectivity = createConnectivity();
  emitNativeState(nativeState);
  expect(connectivity.getState()).toEqual(expectedState);
});

test('a connection on iOS sends no reachability request', () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Unexpected fetch'));
  createConnectivity();
  emitNativeState(WIFI);
  expect(fetchSpy).not.toHaveBeenCalled();
});

test('a repeated state notifies no subscriber', () => {
  const connectivity = createConnectivity();
  emitNativeState(WIFI);
  const listener = jest.fn();
  connectivity.subscribe(listener);
  emitNativeState(WIFI);
  expect(listener).not.toHaveBeenCalled();
});
