import { useStore } from 'zustand';

import { useRuntime } from '../../app/useRuntime';
import type { ContentPack } from './contentPack';

export function usePack(): ContentPack {
  return useStore(useRuntime().packStore, (state) => state.pack);
}
