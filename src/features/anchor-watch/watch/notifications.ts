import type { AnchorNotification, NotificationKind } from '../../../services/AnchorServices';
import type { WatchContext } from './WatchContext';

// No caller waits for a notification, and none stops because one fails.

function reportFailure({ services }: WatchContext, operation: Promise<void>): void {
  operation.catch(() => services.crashReporter.reportError('anchor_notification_failed'));
}

export function showNotification(
  context: WatchContext,
  kind: NotificationKind,
  notification: AnchorNotification,
): void {
  reportFailure(context, context.services.anchor.notifier.showNotification(kind, notification));
}

export function dismissNotification(context: WatchContext, kind: NotificationKind): void {
  reportFailure(context, context.services.anchor.notifier.dismissNotification(kind));
}

/** Cancels the watchdog, and removes every notification that is shown. */
export function clearNotifications(context: WatchContext): void {
  reportFailure(context, context.services.anchor.notifier.cancelWatchdog());
  for (const kind of ['alarm', 'watchdog', 'battery', 'volume'] as const) {
    dismissNotification(context, kind);
  }
}
