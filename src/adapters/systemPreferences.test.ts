import { Dimensions } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { createSystemPreferences } from './systemPreferences';

let mockLanguageTags = ['en-GB'];
jest.mock('react-native-localize', () => ({
  getLocales: () => mockLanguageTags.map((languageTag) => ({ languageTag })),
}));

test('the languages are read again on return to the foreground', () => {
  const appLifecycle = createStore(() => ({ isForeground: false }));
  const preferences = createSystemPreferences(appLifecycle);
  mockLanguageTags = ['de-CH', 'en-GB'];
  appLifecycle.setState({ isForeground: true });
  expect(preferences.getState().languageTags).toEqual(['de-CH', 'en-GB']);
});

test('the font scale follows the window', () => {
  const preferences = createSystemPreferences(createStore(() => ({ isForeground: true })));
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1.3 } });
  expect(preferences.getState().fontScale).toBe(1.3);
});
