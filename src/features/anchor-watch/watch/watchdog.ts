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
 * `onStall` reports that the system froze the process at the wall-clock time `startMs`.
 */
export function startWatchdog(
  context: WatchContext,
  onStall: (startMs: number) => void,
): Unsubscribe {
  const { i18n, locationFeed, services, view } = context;
  const { anchor, clock, crashReporter } = services;
  const readClocks = () => ({
    wallMs: clock.getWallTimeMs(),
    monotonicMs: clock.getMonotonicTimeMs(),
  });
  let lastHeartbeat = readClocks();
  let postponedAtMs = -Infinity;
  let isDismissalPending = false;

  function setFailing(isWatchdogFailing: boolean): void {
    if (isWatchdogFailing && !view.getState().isWatchdogFailing) {
      crashReporter.reportError('anchor_notification_failed');
    }
    view.setState({ isWatchdogFailing });
  }

  function postponeWatchdog(): void {
    postponedAtMs = clock.getMonotonicTimeMs();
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
    const [previous, now] = [lastHeartbeat, readClocks()];
    lastHeartbeat = now;
    const elapsedMs = now.monotonicMs - previous.monotonicMs;
    const clockJumpMs = now.wallMs - previous.wallMs - elapsedMs;
    if (elapsedMs >= MIN_STALL_MS) {
      postponeWatchdog();
      onStall(previous.wallMs);
    } else if (Math.abs(clockJumpMs) >= MIN_CLOCK_JUMP_MS) {
      // The system schedules by the wall clock, so a forward jump can deliver the notification.
      postponeWatchdog();
      isDismissalPending = true;
    } else if (now.monotonicMs - postponedAtMs >= POSTPONE_INTERVAL_MS) {
      postponeWatchdog();
    }
  }

  // Device sleep stops the monotonic clock, which looks like a forward jump of the wall clock.
  // Only a usable fix shows that the watch is running and that the notification was false.
  const removeFixListener = locationFeed.addListener(({ isUsable }) => {
    if (isUsable && isDismissalPending) {
      isDismissalPending = false;
      dismissNotification(context, 'watchdog');
    }
  });

  // Android runs no timers in a process that it relaunched in the background. A restored watch
  // therefore keeps the previous process's schedule until its first heartbeat.
  if (!view.getState().isInterrupted) {
    postponeWatchdog();
  }
  const cancelHeartbeat = clock.startInterval(handleHeartbeat, HEARTBEAT_INTERVAL_MS);
  return () => {
    cancelHeartbeat();
    removeFixListener();
  };
}
