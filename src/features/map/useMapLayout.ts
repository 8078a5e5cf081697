import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../ui/theme/metrics';
import { useLayout } from '../../ui/useLayout';

export const CONTROL_INSET = SPACING.md;

/** Wide enough for the tablet's larger speed readout. */
const FLOATING_PANEL_WIDTH = 440;
const MIN_REGULAR_WINDOW_WIDTH = 360;

interface MapLayout {
  panelPlacement: 'bottom' | 'floating' | 'side';
  panelLeft: number;
  panelWidth: number;
  /** The controls over the map have no room for their full size. */
  isCompact: boolean;
}

export function useMapLayout(): MapLayout {
  const { isTablet, isLargeText, hasSidePanel, sidePanelWidth } = useLayout();
  const { width } = useWindowDimensions();
  const panelLeft = Math.max(useSafeAreaInsets().left, CONTROL_INSET);
  const isCompact = width < MIN_REGULAR_WINDOW_WIDTH || (isLargeText && !isTablet);
  if (isTablet) {
    return { panelPlacement: 'floating', panelLeft, panelWidth: FLOATING_PANEL_WIDTH, isCompact };
  }
  if (hasSidePanel) {
    return { panelPlacement: 'side', panelLeft, panelWidth: sidePanelWidth, isCompact };
  }
  return { panelPlacement: 'bottom', panelLeft: 0, panelWidth: width, isCompact };
}
