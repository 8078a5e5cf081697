import { Linking, Platform } from 'react-native';
import notifee, { AndroidNotificationSetting, AuthorizationStatus } from 'react-native-notify-kit';

import type { SystemSettings, SystemSettingStatus } from '../../services/AnchorServices';
import { ALARM_CHANNEL_ID } from './notifier';

async function getStatus(): Promise<SystemSettingStatus> {
  const settings = await notifee.getNotificationSettings();
  // A provisional authorisation delivers without sound, so it does not count.
  const isAuthorized = settings.authorizationStatus === AuthorizationStatus.AUTHORIZED;
  if (Platform.OS !== 'android') {
    return { notifications: isAuthorized, exactAlarms: null, batteryOptimization: null };
  }
  return {
    notifications: isAuthorized && !(await notifee.isChannelBlocked(ALARM_CHANNEL_ID)),
    exactAlarms: settings.android.alarm !== AndroidNotificationSetting.DISABLED,
    batteryOptimization: !(await notifee.isBatteryOptimizationEnabled()),
  };
}

export const systemSettings: SystemSettings = {
  getStatus,
  async requestNotifications() {
    await notifee.requestPermission({ alert: true, sound: true, badge: false });
  },
  openSetting(setting) {
    switch (setting) {
      case 'notifications':
        return Platform.OS === 'android'
          ? notifee.openNotificationSettings()
          : Linking.openSettings();
      case 'exactAlarms':
        return notifee.openAlarmPermissionSettings();
      case 'batteryOptimization':
        return notifee.openBatteryOptimizationSettings();
    }
  },
};
