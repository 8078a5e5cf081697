import type { Unsubscribe } from '../../../services/ReadableStore';
import type { WatchContext } from './WatchContext';

/** Background location, and the service that keeps it and the timers running. */
export interface BackgroundWork {
  /** Starts or restarts both. Resolves to true once the service is confirmed running. */
  startWork(): Promise<boolean>;
  stopWork(): void;
}

export function createBackgroundWork(context: WatchContext): BackgroundWork {
  const { i18n, locationFeed, services } = context;
  const { backgroundService } = services.anchor;
  const reportFailure = () => services.crashReporter.reportError('anchor_service_failed');
  let releaseLocation: Unsubscribe | null = null;

  return {
    async startWork() {
      // iOS grants background updates only to a subscription that starts in the foreground.
      releaseLocation?.();
      releaseLocation = locationFeed.requestUpdates({ isBackgroundEnabled: true });
      try {
        await backgroundService.startService({
          title: i18n.t('anchor.notification.service.title'),
          body: i18n.t('anchor.notification.service.body'),
        });
        return true;
      } catch {
        reportFailure();
        return false;
      }
    },
    stopWork() {
      if (releaseLocation !== null) {
        releaseLocation();
        releaseLocation = null;
        backgroundService.stopService().catch(reportFailure);
      }
    },
  };
}
