import { lazy, Suspense } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AnchorOverlay } from '../features/anchor-watch/AnchorOverlay';
import { useSetting } from '../features/settings/useSetting';
import { LoadingView } from '../ui/LoadingView';
import { AreModalsSuppressedContext } from '../ui/ModalLayer';
import { ThemeProvider } from '../ui/theme/ThemeProvider';
import { RecoveryScreen } from './RecoveryScreen';
import { type NavigationRef, RootNavigator } from './RootNavigator';
import { useRuntime } from './useRuntime';

const IntroductionScreen = lazy(() => import('../features/introduction/IntroductionScreen'));

function renderRecoveryScreen({ resetErrorBoundary }: { resetErrorBoundary(): void }) {
  return <RecoveryScreen cause="render" onRetry={resetErrorBoundary} />;
}

/** The screens, and over them the anchor alarm, which stays usable if a screen fails. */
export function Shell({ navigationRef }: { navigationRef: NavigationRef }) {
  const { anchorWatch, services } = useRuntime();
  const [theme] = useSetting('theme');
  const [hasSeenIntroduction] = useSetting('hasSeenIntroduction');
  const isAlarmShown = useStore(anchorWatch, ({ state }) => state === 'alarm');
  const hasReport = useStore(anchorWatch, ({ report }) => report !== null);
  return (
    <ThemeProvider theme={theme}>
      {/* If the view were flattened, `aria-hidden` would reparent every native screen. */}
      <View collapsable={false} aria-hidden={isAlarmShown} style={styles.screens}>
        <AreModalsSuppressedContext value={isAlarmShown || hasReport}>
          <ErrorBoundary
            fallbackRender={renderRecoveryScreen}
            onError={() => services.crashReporter.reportError('render_failed')}
          >
            <Suspense fallback={<LoadingView />}>
              {hasSeenIntroduction ? (
                <RootNavigator navigationRef={navigationRef} />
              ) : (
                <IntroductionScreen />
              )}
            </Suspense>
          </ErrorBoundary>
        </AreModalsSuppressedContext>
      </View>
      <AnchorOverlay onOpenEmergency={() => navigationRef.current?.navigate('Emergency')} />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
