import type { Battery, BatteryStatus } from '../../../src/services/AnchorServices';

export class FakeBattery implements Battery {
  status: BatteryStatus | null = { levelPercent: 80, isCharging: true };

  async getStatus(): Promise<BatteryStatus | null> {
    return this.status;
  }
}
