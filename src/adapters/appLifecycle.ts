import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { AppLifecycle } from '../services/DeviceStatus';

/** iOS is `inactive` but still visible during a system prompt, a call banner or a launch. */
function isForegroundState(state: string | null | undefined): boolean {
  return state !== 'background';
}

export function createAppLifecycle(): AppLifecycle {
  const store = createStore(() => ({ isForeground: isForegroundState(AppState.currentState) }));
  AppState.addEventListener('change', (state) => {
    const isForeground = isForegroundState(state);
    // Subscribers treat each notification as a transition.
    if (isForeground !== store.getState().isForeground) {
      store.setState({ isForeground });
    }
  });
  return store;
}
