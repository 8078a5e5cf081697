import { useStore } from 'zustand';

import { useRuntime } from '../../app/useRuntime';

/** `absent` in a build without a backend address. */
export type BackendStatus = 'absent' | 'offline' | 'online';

export function useBackendStatus(): BackendStatus {
  const { connectivity, network } = useRuntime().services;
  const isOnline = useStore(connectivity, (state) => state.isOnline);
  if (network.backend === null) {
    return 'absent';
  }
  return isOnline ? 'online' : 'offline';
}
