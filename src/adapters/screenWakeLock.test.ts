import { createStore } from 'zustand/vanilla';

import { createScreenWakeLock } from './screenWakeLock';

const mockWindow = { isKeptOn: false };
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: () => (mockWindow.isKeptOn = true),
  deactivateKeepAwake: () => (mockWindow.isKeptOn = false),
}));

function createEnabledLock() {
  const appLifecycle = createStore(() => ({ isForeground: true }));
  const wakeLock = createScreenWakeLock(appLifecycle);
  wakeLock.setEnabled(true);
  return { appLifecycle, wakeLock };
}

test('the lock is applied again to a new activity', () => {
  const { appLifecycle } = createEnabledLock();
  mockWindow.isKeptOn = false;
  appLifecycle.setState({ isForeground: true });
  expect(mockWindow.isKeptOn).toBe(true);
});

test('disabling the lock lets the screen turn off', () => {
  createEnabledLock().wakeLock.setEnabled(false);
  expect(mockWindow.isKeptOn).toBe(false);
});
