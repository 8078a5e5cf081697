import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapContentProps } from '../../services/MapView';
import { SPACING, TOUCH_TARGET } from '../../ui/theme/metrics';
import { useLayout } from '../../ui/useLayout';
import { useHasPersistentBanner } from './useBanner';
import { useMapLayout } from './useMapLayout';

const TOP_ROW_HEIGHT = TOUCH_TARGET + 2 * SPACING.sm;
const GO_TO_CARD_HEIGHTS = { regular: 80, largeText: 200 };
/** Constants without a banner, so that neither a zone alert nor a longer rule shifts the map. */
const PANEL_HEIGHTS = { regular: 240, largeText: 360 };
/** Added during guidance and under a persistent banner, when the camera does not follow. */
const BANNER_HEIGHT = 84;
/** A small phone with large text must keep an area into which the camera can fit bounds. */
export const MAX_HEIGHT_RATIOS = { top: 0.38, bottom: 0.49 };

/** Returns the edges of the map that the controls and the panel cover. */
export function useMapPadding(hasDestination: boolean): MapContentProps['padding'] {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const textSize = useLayout().isLargeText ? 'largeText' : 'regular';
  const { panelPlacement, panelLeft, panelWidth } = useMapLayout();
  const hasPersistentBanner = useHasPersistentBanner();
  const isBesidePanel = panelPlacement === 'side';
  const topHeight = TOP_ROW_HEIGHT + (hasDestination ? GO_TO_CARD_HEIGHTS[textSize] : 0);
  const panelHeight =
    PANEL_HEIGHTS[textSize] + (hasDestination || hasPersistentBanner ? BANNER_HEIGHT : 0);
  const bottomHeight = isBesidePanel ? 0 : panelHeight;

  const top = Math.min(insets.top + topHeight, height * MAX_HEIGHT_RATIOS.top);
  const right = insets.right;
  const bottom = Math.min(insets.bottom + bottomHeight, height * MAX_HEIGHT_RATIOS.bottom);
  const left = isBesidePanel ? panelLeft + panelWidth : insets.left;
  return useMemo(() => ({ top, right, bottom, left }), [top, right, bottom, left]);
}
