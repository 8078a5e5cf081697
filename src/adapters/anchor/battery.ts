import { getPowerState } from 'react-native-device-info';

import type { Battery } from '../../services/AnchorServices';

export const battery: Battery = {
  async getStatus() {
    const { batteryLevel, batteryState } = await getPowerState();
    // iOS reports -1 for an unknown level.
    if (batteryLevel === undefined || batteryLevel < 0) {
      return null;
    }
    return {
      levelPercent: Math.round(batteryLevel * 100),
      isCharging: batteryState === 'charging' || batteryState === 'full',
    };
  },
};
