import { useStore } from 'zustand';

import { useRuntime } from '../../app/useRuntime';
import type { Settings } from './settings';

/** Returns one setting and its setter, like `useState`. */
export function useSetting<Key extends keyof Settings>(
  key: Key,
): [Settings[Key], (value: Settings[Key]) => void] {
  const { settingsStore } = useRuntime();
  const value = useStore(settingsStore, (state) => state.settings[key]);
  return [value, (nextValue) => void settingsStore.updateSettings({ [key]: nextValue })];
}
