import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { Platform } from 'react-native';
import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';

import type { Connectivity } from '../services/DeviceStatus';

function toConnectivityState({ isConnected, isInternetReachable, details }: NetInfoState) {
  // Android validates a network by itself. On iOS only the disabled probe would.
  const isOnline = (Platform.OS === 'android' ? isInternetReachable : isConnected) === true;
  return { isOnline, isUnmetered: isOnline && details?.isConnectionExpensive === false };
}

export function createConnectivity(): Connectivity {
  const store = createStore(() => ({ isOnline: false, isUnmetered: false }));
  // By default the library probes a Google address every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener((netInfoState) => {
    const state = toConnectivityState(netInfoState);
    // Android also emits an event for each change of the signal strength.
    if (!shallow(state, store.getState())) {
      store.setState(state);
    }
  });
  return store;
}
