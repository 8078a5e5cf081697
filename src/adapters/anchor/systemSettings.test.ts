import { Platform } from 'react-native';
import notifee from 'react-native-notify-kit';

import { systemSettings } from './systemSettings';

jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));

async function getStatusOnPlatform(
  platform,
  { authorizationStatus = 1, alarm = 1, isOptimized = false, isBlocked = false },
) {
  const replacedPlatform = jest.replaceProperty(Platform, 'OS', platform);
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus, android: { alarm } });
  notifee.isBatteryOptimizationEnabled.mockResolvedValue(isOptimized);
  notifee.isChannelBlocked.mockResolvedValue(isBlocked);
  return systemSettings.getStatus().finally(() => replacedPlatform.restore());
}

test.each([
  [{}, { notifications: true, exactAlarms: true, batteryOptimization: true }],
  [{ authorizationStatus: 0 }, { notifications: false }],
  [{ isBlocked: true }, { notifications: false }],
  [{ alarm: 0 }, { exactAlarms: false }],
  [{ isOptimized: true }, { batteryOptimization: false }],
])('on Android, %j gives %j', async (deviceState, expectedStatus) => {
  expect(await getStatusOnPlatform('android', deviceState)).toMatchObject(expectedStatus);
});

test('on iOS, a provisional authorisation does not count', async () => {
  expect(await getStatusOnPlatform('ios', { authorizationStatus: 2 })).toEqual({
    notifications: false,
    exactAlarms: null,
    batteryOptimization: null,
  });
});
