import { Dimensions } from 'react-native';
import { getLocales } from 'react-native-localize';
import { createStore } from 'zustand/vanilla';

import type { AppLifecycle, SystemPreferences } from '../services/DeviceStatus';

function readPreferences(): ReturnType<SystemPreferences['getState']> {
  return {
    languageTags: getLocales().map(({ languageTag }) => languageTag),
    fontScale: Dimensions.get('window').fontScale,
  };
}

export function createSystemPreferences(appLifecycle: AppLifecycle): SystemPreferences {
  const store = createStore(readPreferences);
  const refreshPreferences = () => store.setState(readPreferences());
  Dimensions.addEventListener('change', refreshPreferences);
  // A change of language has no event. iOS restarts the app for it, but Android does not.
  appLifecycle.subscribe(refreshPreferences);
  return store;
}
