import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { SPORT_SELECTIONS } from '../../../contracts/chart';
import type { Sport } from '../../../contracts/zone';
import { useRuntime } from '../../app/useRuntime';
import { useLanguage } from '../../i18n/useLanguage';
import type { MapAppearance } from '../../services/MapView';
import { useTheme } from '../../ui/theme/useTheme';
import { usePack } from '../content-pack/usePack';
import type { Activity } from '../settings/settings';
import { useSetting } from '../settings/useSetting';

/** The wakeboard ban covers the whole shore band, so only wakeboarders see it hatched. */
function selectHatchedSports(activity: Activity): readonly Sport[] {
  return activity === 'windsurf' || activity === 'kitesurf' || activity === 'wakeboard'
    ? SPORT_SELECTIONS[activity]
    : SPORT_SELECTIONS.windSports;
}

export function useMapAppearance(): MapAppearance {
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
    () => ({ pack, themeName, language, layerVisibility, hatchedSports }),
    [pack, themeName, language, layerVisibility, hatchedSports],
  );
}
