import { Linking, Platform } from 'react-native';

import { externalApps } from './externalApps';

let mockFeatures: string[] = [];
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('react-native-device-info', () => ({
  hasSystemFeature: async (name: string) => mockFeatures.includes(name),
}));

beforeEach(() => jest.spyOn(Linking, 'canOpenURL').mockResolvedValue(true));
afterEach(() => jest.restoreAllMocks());

test.each([
  [false, true],
  [true, false],
])('on iOS with isPad %s, canPlaceCalls is %s', async (isPad, expected) => {
  jest.spyOn(Platform as { isPad: boolean }, 'isPad', 'get').mockReturnValue(isPad);
  expect(await externalApps.canPlaceCalls()).toBe(expected);
});

test.each([
  [32, 'android.hardware.telephony', true],
  [33, 'android.hardware.telephony', false],
  [33, 'android.hardware.telephony.calling', true],
])('on Android API %i with %s, canPlaceCalls is %s', async (apiLevel, feature, expected) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  mockFeatures = [feature];
  expect(await externalApps.canPlaceCalls()).toBe(expected);
});

test('canPlaceCalls rejects when the query does, so that the call button stays', async () => {
  jest.spyOn(Linking, 'canOpenURL').mockRejectedValue(new Error('Unable to open URL'));

  await expect(externalApps.canPlaceCalls()).rejects.toThrow('Unable to open URL');
});

test('placeCall opens the dialler', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  expect(await externalApps.placeCall('112')).toBe(true);
  expect(openUrl).toHaveBeenCalledWith('tel:112');
});

test('openWebsite resolves to false without a browser', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No Activity found'));
  expect(await externalApps.openWebsite('https://example.org')).toBe(false);
});
