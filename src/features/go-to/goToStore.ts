import { createStore } from 'zustand/vanilla';

import type { LatLon } from '../../../contracts/common';
import type { CoreRuntime } from '../../app/coreRuntime';
import type { ReadableStore } from '../../services/ReadableStore';

export interface Destination extends LatLon {
  name: string;
}

export type GoToStore = ReadableStore<{ destination: Destination | null }>;

export function createGoToStore(_core: CoreRuntime): GoToStore {
  return createStore(() => ({ destination: null }));
}
