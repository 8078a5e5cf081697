import { useRuntime } from '../../../app/useRuntime';
import type { SystemSetting } from '../../../services/AnchorServices';

/** Returns a function that opens the system's settings page for one prerequisite of the watch. */
export function useOpenSettings(): (setting: SystemSetting | 'location') => void {
  const { anchor, crashReporter, locationPermissions } = useRuntime().services;
  return (setting) => {
    const opening =
      setting === 'location'
        ? locationPermissions.openSettings()
        : anchor.systemSettings.openSetting(setting);
    opening.catch(() => crashReporter.reportError('permission_check_failed'));
  };
}
