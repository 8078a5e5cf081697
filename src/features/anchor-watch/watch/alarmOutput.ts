import type { Unsubscribe } from '../../../services/ReadableStore';
import { dismissNotification, showNotification } from './notifications';
import type { WatchContext } from './WatchContext';

/** Makes the sound, the vibration and the alarm notification follow the view. */
export function connectAlarmOutput(context: WatchContext): Unsubscribe {
  const { i18n, services, view } = context;
  const { alarmPlayer } = services.anchor;
  let isSounding = false;

  function updateSound(shouldSound: boolean): void {
    if (shouldSound && !isSounding) {
      alarmPlayer.startAlarm(() => services.crashReporter.reportError('alarm_playback_failed'));
    } else if (!shouldSound && isSounding) {
      alarmPlayer.stopAlarm();
    }
    isSounding = shouldSound;
  }

  const unsubscribe = view.subscribe((current, previous) => {
    const { alarmReason, isTestingAlarm } = current;
    updateSound(alarmReason !== null || isTestingAlarm);
    const hasReasonChanged = alarmReason !== previous.alarmReason;
    const hasResumed = previous.isInterrupted && !current.isInterrupted;
    if (alarmReason === null && (hasReasonChanged || hasResumed)) {
      // Both loop their sound on Android, and either can remain from a terminated process.
      dismissNotification(context, 'alarm');
      dismissNotification(context, 'watchdog');
    } else if (alarmReason !== null && hasReasonChanged) {
      showNotification(context, 'alarm', {
        channelName: i18n.t('anchor.notification.alarmChannel'),
        title: i18n.t(`anchor.alarm.${alarmReason}.title`),
        body: i18n.t(`anchor.alarm.${alarmReason}.advice`),
      });
    }
  });

  return () => {
    unsubscribe();
    updateSound(false);
  };
}
