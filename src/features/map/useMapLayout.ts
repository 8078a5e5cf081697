import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../ui/theme/metrics';
import { useLayout } from '../../ui/useLayout';

export const CONTROL_INSET = SPACING.md;

/** Wide enough for the tablet's larger speed readout. */
const FLOATING_PANEL_WIDTH = 440;

interface MapLayout {
  panelPlacement: 'bottom' | 'floating' | 'side';
  /** Without the safe area. */
  panelWidth: number;
  /** The distance from the left edge of the screen to the uncovered map. */
  mapLeft: number;
}

export function useMapLayout(): MapLayout {
  const { isTablet, hasSidePanel, sidePanelWidth } = useLayout();
  const { width } = useWindowDimensions();
  const { left } = useSafeAreaInsets();
  if (isTablet) {
    return { panelPlacement: 'floating', panelWidth: FLOATING_PANEL_WIDTH, mapLeft: left };
  }
  if (hasSidePanel) {
    return { panelPlacement: 'side', panelWidth: sidePanelWidth, mapLeft: left + sidePanelWidth };
  }
  return { panelPlacement: 'bottom', panelWidth: width, mapLeft: left };
}
