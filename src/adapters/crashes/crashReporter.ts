import { TurboModuleRegistry } from 'react-native';

import type { CrashReporter, ErrorCode } from '../../services/CrashReporter';

/** `react-native.config.js` links Firebase only into a build that has its configuration file. */
function isCrashlyticsLinked(): boolean {
  return TurboModuleRegistry.get('NativeRNFBTurboCrashlytics') !== null;
}

/** The native SDK records crashes from launch on, so the JavaScript module can load late. */
async function recordErrorCode(code: ErrorCode): Promise<void> {
  const { getCrashlytics, recordError } = await import('@react-native-firebase/crashlytics');
  // The first `getCrashlytics` installs a handler that uploads uncaught errors with their messages.
  const handleError = ErrorUtils.getGlobalHandler();
  const crashlytics = getCrashlytics();
  ErrorUtils.setGlobalHandler(handleError);
  // Every report has the same stack, so the third argument is what groups them by code.
  recordError(crashlytics, new Error(code), code);
}

export const crashReporter: CrashReporter = {
  reportError(code) {
    if (isCrashlyticsLinked()) {
      // A failure to report has nowhere to be reported.
      recordErrorCode(code).catch(() => undefined);
    }
  },
};
