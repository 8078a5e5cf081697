import { QueryClientProvider } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { LoadingView } from '../ui/LoadingView';
import { ThemeProvider } from '../ui/theme/ThemeProvider';
import { RecoveryScreen } from './RecoveryScreen';
import type { NavigationRef } from './RootNavigator';
import { Shell } from './Shell';
import type { Startup } from './startup';
import { RuntimeContext } from './useRuntime';

interface StartupGateProps {
  startup: Startup;
  navigationRef: NavigationRef;
}

/** Until the user's theme is loaded, Dark matches the launch screen and suits the night. */
export function StartupGate({ startup, navigationRef }: StartupGateProps) {
  const state = useStore(startup);
  switch (state.status) {
    case 'starting':
      return (
        <ThemeProvider theme="dark">
          <LoadingView />
        </ThemeProvider>
      );
    case 'failed':
      return (
        <ThemeProvider theme="dark">
          <RecoveryScreen
            cause={state.cause}
            onRetry={() => void startup.startApp()}
            onStartEmpty={() => void startup.startWithEmptyDatabase()}
          />
        </ThemeProvider>
      );
    case 'ready':
      return (
        <RuntimeContext value={state.runtime}>
          <QueryClientProvider client={state.runtime.queryClient}>
            <Shell navigationRef={navigationRef} />
          </QueryClientProvider>
        </RuntimeContext>
      );
  }
}
