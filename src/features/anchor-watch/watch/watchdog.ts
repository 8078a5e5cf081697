import type { Unsubscribe } from '../../../services/ReadableStore';
import { dismissNotification } from './notifications';
import type { WatchContext } from './WatchContext';

const HEARTBEAT_INTERVAL_MS = 1_000;
const POSTPONE_INTERVAL_MS = 20_000;
const WATCHDOG_DELAY_MS = 90_000;
const MIN_CLOCK_JUMP_MS = 10_000;
const MIN_STALL_MS = 60_000;

/**
 * Keeps a notification scheduled 90 s ahead, so that the system sounds it once this process stops
 * running. It follows a heartbeat and not the fixes, so that "GPS lost" does not also trigger it.
 * `onStall` reports that the system froze the process and has now resumed it.
 */
export function startWatchdog(
  context: WatchContext,
  onStall: (durationMs: number) => void,
): Unsubscribe {
  const { i18n, services, view } = context;
  const { anchor, clock, crashReporter } = services;
  const getClockOffsetMs = () => clock.getWallTimeMs() - clock.getMonotonicTimeMs();
  let heartbeatAtMs = clock.getMonotonicTimeMs();
  let schedule = { createdAtMs: heartbeatAtMs, clockOffsetMs: getClockOffsetMs() };

  function setFailing(isWatchdogFailing: boolean): void {
    if (isWatchdogFailing && !view.getState().isWatchdogFailing) {
      crashReporter.reportError('anchor_notification_failed');
    }
    view.setState({ isWatchdogFailing });
  }

  function postponeWatchdog(): void {
    schedule = { createdAtMs: clock.getMonotonicTimeMs(), clockOffsetMs: getClockOffsetMs() };
    const notification = {
      channelName: i18n.t('anchor.notification.alarmChannel'),
      title: i18n.t('anchor.notification.watchdog.title'),
      body: i18n.t('anchor.notification.watchdog.body'),
    };
    anchor.notifier.scheduleWatchdog(notification, WATCHDOG_DELAY_MS).then(
      () => setFailing(false),
      () => setFailing(true),
    );
  }

  function handleHeartbeat(): void {
    const nowMs = clock.getMonotonicTimeMs();
    const elapsedMs = nowMs - heartbeatAtMs;
    heartbeatAtMs = nowMs;
    if (elapsedMs >= MIN_STALL_MS) {
      postponeWatchdog();
      onStall(elapsedMs);
    } else if (Math.abs(getClockOffsetMs() - schedule.clockOffsetMs) >= MIN_CLOCK_JUMP_MS) {
      // The system schedules by the wall clock: a forward jump has delivered the notification.
      postponeWatchdog();
      dismissNotification(context, 'watchdog');
    } else if (nowMs - schedule.createdAtMs >= POSTPONE_INTERVAL_MS) {
      postponeWatchdog();
    }
  }

  postponeWatchdog();
  return clock.startInterval(handleHeartbeat, HEARTBEAT_INTERVAL_MS);
}
