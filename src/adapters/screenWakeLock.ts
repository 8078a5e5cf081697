import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

import type { AppLifecycle } from '../services/DeviceStatus';
import type { ScreenWakeLock } from '../services/ScreenWakeLock';

export function createScreenWakeLock(appLifecycle: AppLifecycle): ScreenWakeLock {
  let isLockEnabled = false;
  const applyLock = () => (isLockEnabled ? activateKeepAwake() : deactivateKeepAwake());
  // Android's flag belongs to the activity, which can be replaced while JavaScript keeps running.
  appLifecycle.subscribe(applyLock);
  return {
    setEnabled(isEnabled) {
      isLockEnabled = isEnabled;
      applyLock();
    },
  };
}
