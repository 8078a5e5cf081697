import { createNavigationContainerRef } from '@react-navigation/native';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { createI18n, selectLanguage } from '../i18n/createI18n';
import type { Services } from '../services/Services';
import { FontScaleContext } from '../ui/useLayout';
import type { StackRoutes } from './routes';
import { createStartup } from './startup';
import { StartupGate } from './StartupGate';

/** Assembles the app on `services`. The entry point renders `Root` and calls `startup.startApp()`. */
export function createApp(services: Services) {
  const i18n = createI18n(selectLanguage(services.systemPreferences.getState().languageTags));
  const startup = createStartup(services, i18n);
  const navigationRef = createNavigationContainerRef<StackRoutes>();

  function Root() {
    const fontScale = useStore(services.systemPreferences, (state) => state.fontScale);
    return (
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <I18nextProvider i18n={i18n}>
            <FontScaleContext value={fontScale}>
              <StartupGate startup={startup} navigationRef={navigationRef} />
            </FontScaleContext>
          </I18nextProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  }

  return { Root, startup, navigationRef };
}

export type App = ReturnType<typeof createApp>;

const styles = StyleSheet.create({ root: { flex: 1 } });
