import type { StoreApi } from 'zustand/vanilla';

/** A zustand store without `setState`. Components read it with `useStore(store, selector)`. */
export type ReadableStore<State> = Pick<
  StoreApi<State>,
  'getState' | 'getInitialState' | 'subscribe'
>;

export type Unsubscribe = () => void;
