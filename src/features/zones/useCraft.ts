import { useStore } from 'zustand';

import { useRuntime } from '../../app/useRuntime';
import { useSetting } from '../settings/useSetting';
import type { Craft } from './craft';

export function useCraft(): Craft {
  const [activity] = useSetting('activity');
  const isEngineOff = useStore(useRuntime().zoneMonitor, (status) => status.isEngineOff);
  return { activity, isEngineOff };
}
