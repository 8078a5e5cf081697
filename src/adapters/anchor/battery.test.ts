import { getPowerState } from 'react-native-device-info';

import { battery } from './battery';

jest.mock('react-native-device-info', () => ({ getPowerState: jest.fn() }));

test.each([
  [
    { batteryLevel: 0.15000000596, batteryState: 'unplugged' },
    { levelPercent: 15, isCharging: false },
  ],
  [
    { batteryLevel: 0.1, batteryState: 'charging' },
    { levelPercent: 10, isCharging: true },
  ],
  [
    { batteryLevel: 1, batteryState: 'full' },
    { levelPercent: 100, isCharging: true },
  ],
  [{ batteryLevel: -1, batteryState: 'unknown' }, null],
  [{}, null],
])('the power state %j gives %j', async (powerState, expectedStatus) => {
  getPowerState.mockResolvedValue(powerState);
  expect(await battery.getStatus()).toEqual(expectedStatus);
});
