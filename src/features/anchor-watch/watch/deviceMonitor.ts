import type { Unsubscribe } from '../../../services/ReadableStore';
import { isBatteryLow, isVolumeLow } from '../rules/readiness';
import { dismissNotification, showNotification } from './notifications';
import type { WatchContext } from './WatchContext';

const CHECK_INTERVAL_MS = 20_000;

/** Reads the permission and the device's status. A part that cannot be read becomes null. */
export async function refreshDeviceStatus(context: WatchContext): Promise<void> {
  const { alarmPlayer, battery, systemSettings } = context.services.anchor;
  const [settings, batteryStatus, volume] = await Promise.all([
    systemSettings.getStatus().catch(() => null),
    battery.getStatus().catch(() => null),
    alarmPlayer.getVolume().catch(() => null),
    context.permissionStore.refreshStatus(),
  ]);
  context.view.setState({ device: { settings, battery: batteryStatus, volume } });
}

/** Checks the device while the watch runs, and warns once each time battery or volume gets low. */
export function startDeviceMonitor(context: WatchContext): Unsubscribe {
  const { i18n, services, view } = context;
  const isWarningShown = { battery: false, volume: false };
  let isStopped = false;

  function updateWarning(kind: 'battery' | 'volume', isLow: boolean): void {
    if (isLow && !isWarningShown[kind]) {
      showNotification(context, kind, {
        channelName: i18n.t('anchor.notification.warningChannel'),
        title: i18n.t(`anchor.notification.${kind}.title`),
        body: i18n.t(`anchor.notification.${kind}.body`),
      });
    } else if (!isLow && isWarningShown[kind]) {
      dismissNotification(context, kind);
    }
    isWarningShown[kind] = isLow;
  }

  async function checkDevice(): Promise<void> {
    await refreshDeviceStatus(context);
    const { battery, volume } = view.getState().device;
    if (!isStopped && battery !== null) {
      updateWarning('battery', isBatteryLow(battery));
    }
    if (!isStopped && volume !== null) {
      updateWarning('volume', isVolumeLow(volume));
    }
  }

  void checkDevice();
  const cancelChecks = services.clock.startInterval(() => void checkDevice(), CHECK_INTERVAL_MS);
  return () => {
    isStopped = true;
    cancelChecks();
  };
}
