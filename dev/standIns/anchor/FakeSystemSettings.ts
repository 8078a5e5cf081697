import type {
  SystemSetting,
  SystemSettings,
  SystemSettingStatus,
} from '../../../src/services/AnchorServices';

export class FakeSystemSettings implements SystemSettings {
  status: SystemSettingStatus = {
    notifications: true,
    exactAlarms: true,
    batteryOptimization: true,
  };
  readonly openedSettings: SystemSetting[] = [];

  async getStatus(): Promise<SystemSettingStatus> {
    return this.status;
  }

  /** The simulated user has already decided, so no prompt appears. */
  async requestNotifications(): Promise<void> {}

  async openSetting(setting: SystemSetting): Promise<void> {
    this.openedSettings.push(setting);
  }
}
