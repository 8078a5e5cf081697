import type { Unsubscribe } from '../../../services/ReadableStore';
import { dismissNotification, showNotification } from './notifications';
import type { WatchContext } from './WatchContext';

/** Makes the sound, the vibration and the alarm notification follow the view. */
export function connectAlarmOutput(context: WatchContext): Unsubscribe {
  const { i18n, services, view } = context;
  const { alarmPlayer } = services.anchor;
  let isSounding = false;
  let notifiedReason = view.getState().alarmReason;

  function updateSound(shouldSound: boolean): void {
    if (shouldSound && !isSounding) {
      alarmPlayer.startAlarm(() => services.crashReporter.reportError('alarm_playback_failed'));
    } else if (!shouldSound && isSounding) {
      alarmPlayer.stopAlarm();
    }
    isSounding = shouldSound;
  }

  const unsubscribe = view.subscribe(({ alarmReason, isTestingAlarm }) => {
    updateSound(alarmReason !== null || isTestingAlarm);
    if (alarmReason === notifiedReason) {
      return;
    }
    notifiedReason = alarmReason;
    if (alarmReason === null) {
      dismissNotification(context, 'alarm');
    } else {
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
