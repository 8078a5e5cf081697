import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidVisibility,
  type Notification,
  TriggerType,
} from 'react-native-notify-kit';

import type {
  AnchorNotification,
  AnchorNotifier,
  NotificationKind,
} from '../../services/AnchorServices';
import type { Clock } from '../../services/Clock';
import { createSerialQueue } from './createSerialQueue';
import { NOTIFICATION_ICON } from './notificationIcon';

export const ALARM_CHANNEL_ID = 'anchor_alarm';

const ALARM_STYLE = {
  channelId: ALARM_CHANNEL_ID,
  androidSound: 'anchor_alarm',
  iosSound: 'anchor_alarm.wav',
  loopSound: true,
};
const WARNING_STYLE = {
  channelId: 'anchor_warning',
  androidSound: 'default',
  iosSound: 'default',
  loopSound: false,
};
const STYLES = {
  alarm: ALARM_STYLE,
  watchdog: ALARM_STYLE,
  battery: WARNING_STYLE,
  volume: WARNING_STYLE,
};

function getNotificationId(kind: NotificationKind): string {
  return `anchor_${kind}`;
}

/** Creates the notification's channel, or renames it to the present language. */
async function prepareNotification(
  kind: NotificationKind,
  { title, body, channelName }: AnchorNotification,
): Promise<Notification> {
  const { channelId, androidSound, iosSound, loopSound } = STYLES[kind];
  const alertOptions = { importance: AndroidImportance.HIGH, sound: androidSound };
  await notifee.createChannel({ id: channelId, name: channelName, ...alertOptions });
  return {
    id: getNotificationId(kind),
    title,
    body,
    android: {
      // Android 7 has no channels, and reads these options from the notification.
      ...alertOptions,
      channelId,
      loopSound,
      category: AndroidCategory.ALARM,
      visibility: AndroidVisibility.PUBLIC,
      smallIcon: NOTIFICATION_ICON,
      pressAction: { id: 'default' },
    },
    ios: { sound: iosSound, interruptionLevel: 'timeSensitive' },
  };
}

export function createNotifier(clock: Clock): AnchorNotifier {
  // Without a queue, a cancellation could overtake the notification that it is meant to cancel.
  const enqueueTask = createSerialQueue();
  // The library requires a handler. A tap only opens the app, which needs no code.
  notifee.onBackgroundEvent(async () => undefined);

  return {
    showNotification: (kind, notification) =>
      enqueueTask(async () =>
        notifee.displayNotification(await prepareNotification(kind, notification)),
      ),
    dismissNotification: (kind) =>
      enqueueTask(() => notifee.cancelDisplayedNotification(getNotificationId(kind))),
    scheduleWatchdog: (notification, delayMs) =>
      enqueueTask(async () =>
        notifee.createTriggerNotification(await prepareNotification('watchdog', notification), {
          type: TriggerType.TIMESTAMP,
          // Read after the wait in the queue, because a past timestamp is rejected.
          timestamp: clock.getWallTimeMs() + delayMs,
          alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
        }),
      ),
    cancelWatchdog: () =>
      enqueueTask(() => notifee.cancelTriggerNotification(getNotificationId('watchdog'))),
  };
}
