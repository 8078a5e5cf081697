import { Platform } from 'react-native';
import Config from 'react-native-config';

import { readBuildSettings } from './buildSettings';

jest.mock('react-native-config', () => ({}));
afterEach(() => jest.restoreAllMocks());

test('the empty values of .env.example count as absent', () => {
  Object.assign(Config, { BACKEND_URL: '', GOOGLE_MAPS_ANDROID_KEY: '', GOOGLE_MAPS_IOS_KEY: '' });
  expect(readBuildSettings()).toEqual({ backendUrl: null, hasGoogleMapsKey: false });
});

test.each([
  ['android', true],
  ['ios', false],
] as const)('with only an Android key, hasGoogleMapsKey on %s is %s', (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  Object.assign(Config, { GOOGLE_MAPS_ANDROID_KEY: 'key', GOOGLE_MAPS_IOS_KEY: '' });
  expect(readBuildSettings().hasGoogleMapsKey).toBe(expected);
});
