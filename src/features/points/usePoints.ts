import { useStore } from 'zustand';

import { useRuntime } from '../../app/useRuntime';
import type { UserPoint } from './userPoint';

/** Returns the user's points, newest first. */
export function usePoints(): readonly UserPoint[] {
  return useStore(useRuntime().pointStore, (state) => state.points);
}
