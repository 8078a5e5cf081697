import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Zone } from '../../../contracts/zone';
import { useRuntime } from '../../app/useRuntime';
import { useLanguage } from '../../i18n/useLanguage';
import type { MapAppearance } from '../../services/MapView';
import { useTheme } from '../../ui/theme/useTheme';
import { usePack } from '../content-pack/usePack';
import { useSetting } from '../settings/useSetting';
import { selectHatchedSports } from './selectHatchedSports';

export function useMapAppearance(searchedBan: Zone | undefined): MapAppearance {
  const pack = usePack();
  const { themeName } = useTheme();
  const language = useLanguage();
  const layerVisibility = useStore(
    useRuntime().settingsStore,
    useShallow((state) => state.settings.layerVisibility),
  );
  const [activity] = useSetting('activity');
  const hatchedSports = selectHatchedSports(activity);
  return useMemo(
    () => ({ pack, themeName, language, layerVisibility, hatchedSports, searchedBan }),
    [pack, themeName, language, layerVisibility, hatchedSports, searchedBan],
  );
}
