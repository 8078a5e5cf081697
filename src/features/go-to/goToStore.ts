import { createStore } from 'zustand/vanilla';

import type { LatLon } from '../../../contracts/common';
import type { CoreRuntime } from '../../app/coreRuntime';
import type { ReadableStore } from '../../services/ReadableStore';

export interface Destination extends LatLon {
  name: string;
}

export interface GoToStore extends ReadableStore<{ destination: Destination | null }> {
  setDestination(destination: Destination): void;
  clearDestination(): void;
}

export function createGoToStore(_core: CoreRuntime): GoToStore {
  const store = createStore<{ destination: Destination | null }>(() => ({ destination: null }));
  return {
    ...store,
    setDestination: ({ name, lat, lon }) => store.setState({ destination: { name, lat, lon } }),
    clearDestination: () => store.setState({ destination: null }),
  };
}
