import { createStore } from 'zustand/vanilla';

import type { CoreRuntime } from '../../app/coreRuntime';
import type { ReadableStore } from '../../services/ReadableStore';
import type { UserPoint } from './userPoint';

export type PointStore = ReadableStore<{ points: readonly UserPoint[] }>;

export async function openPointStore(_core: CoreRuntime): Promise<PointStore> {
  return createStore(() => ({ points: [] }));
}
