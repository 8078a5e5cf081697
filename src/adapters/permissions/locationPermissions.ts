import { Platform } from 'react-native';
import { openSettings } from 'react-native-permissions';

import type { CrashReporter } from '../../services/CrashReporter';
import type { LocationPermissions } from '../../services/LocationPermissions';
import { createAndroidPermissions } from './androidPermissions';
import { iosPermissions } from './iosPermissions';

export function createLocationPermissions(crashReporter: CrashReporter): LocationPermissions {
  return {
    ...(Platform.OS === 'android' ? createAndroidPermissions() : iosPermissions),
    openSettings: () =>
      openSettings('application').catch(() => crashReporter.reportError('permission_check_failed')),
  };
}
