import type { BatteryStatus, SystemSettingStatus } from '../../../services/AnchorServices';
import type { LocationPermissionStatus } from '../../../services/LocationPermissions';

const LOW_BATTERY_PERCENT = 15;
const MIN_VOLUME = 0.5;

/** Each field is null until it has been read, and where the platform cannot report it. */
export interface DeviceStatus {
  settings: SystemSettingStatus | null;
  battery: BatteryStatus | null;
  volume: number | null;
}

export type ReadinessCheckId =
  'location' | keyof SystemSettingStatus | 'battery' | 'volume' | 'alarmTest';

export interface ReadinessCheck {
  id: ReadinessCheckId;
  isReady: boolean;
}

export function hasWatchPermission(permission: LocationPermissionStatus): boolean {
  return permission.access === 'precise' && permission.isBackgroundGranted;
}

export function isBatteryLow({ levelPercent, isCharging }: BatteryStatus): boolean {
  return levelPercent <= LOW_BATTERY_PERCENT && !isCharging;
}

export function isVolumeLow(volume: number): boolean {
  return volume < MIN_VOLUME;
}

/** Returns the checks that apply to this device. A heard test replaces an unreadable volume. */
export function listReadinessChecks(
  { settings, battery, volume }: DeviceStatus,
  permission: LocationPermissionStatus,
  hasConfirmedAlarmTest: boolean,
): ReadinessCheck[] {
  const results: [ReadinessCheckId, boolean | null][] = [
    ['location', hasWatchPermission(permission)],
    ['notifications', settings?.notifications ?? false],
    ['exactAlarms', settings?.exactAlarms ?? null],
    ['batteryOptimization', settings?.batteryOptimization ?? null],
    ['battery', battery && !isBatteryLow(battery)],
    volume === null ? ['alarmTest', hasConfirmedAlarmTest] : ['volume', !isVolumeLow(volume)],
  ];
  return results.flatMap(([id, isReady]) => (isReady === null ? [] : [{ id, isReady }]));
}
