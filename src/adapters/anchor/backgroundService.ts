import { Platform } from 'react-native';
import BackgroundActions from 'react-native-background-actions';

import type { BackgroundService, NotificationText } from '../../services/AnchorServices';
import type { Clock } from '../../services/Clock';
import { createSerialQueue } from './createSerialQueue';
import { NOTIFICATION_ICON } from './notificationIcon';

const CONFIRMATION_TIMEOUT_MS = 5_000;

/** A refused service stops silently after `start` has resolved, so only its task confirms it. */
function startConfirmedService(clock: Clock, { title, body }: NotificationText): Promise<void> {
  return new Promise((resolve, reject) => {
    const cancelTimeout = clock.startTimeout(
      () => reject(new Error(`The service task did not run within ${CONFIRMATION_TIMEOUT_MS} ms`)),
      CONFIRMATION_TIMEOUT_MS,
    );
    // Timers and the wake lock last while this promise is pending. `stop` ends the task.
    function runTask(): Promise<void> {
      cancelTimeout();
      resolve();
      return new Promise(() => undefined);
    }
    BackgroundActions.start(runTask, {
      taskName: 'AnchorWatch',
      taskTitle: title,
      taskDesc: body,
      taskIcon: { name: NOTIFICATION_ICON, type: 'drawable' },
      foregroundServiceType: ['location'],
    }).catch(reject);
  });
}

export function createBackgroundService(clock: Clock): BackgroundService {
  // iOS needs no service: active background location keeps the process running.
  if (Platform.OS !== 'android') {
    return { startService: async () => undefined, stopService: async () => undefined };
  }
  const enqueueTask = createSerialQueue();
  return {
    startService: (notification) =>
      enqueueTask(async () => {
        // This ends the task of a service that has died.
        await BackgroundActions.stop();
        await startConfirmedService(clock, notification);
      }),
    stopService: () => enqueueTask(() => BackgroundActions.stop()),
  };
}
