import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapContentProps } from '../../services/MapView';
import { SPACING, TOUCH_TARGET } from '../../ui/theme/metrics';
import { useLayout } from '../../ui/useLayout';
import { useMapLayout } from './useMapLayout';

const TOP_ROW_HEIGHT = TOUCH_TARGET + 2 * SPACING.sm;
const GO_TO_CARD_HEIGHTS = { regular: 80, largeText: 130 };
/** Constants without a banner, so that neither a banner nor a longer rule shifts the map. */
const BOTTOM_PANEL_HEIGHTS = { regular: 240, largeText: 360 };

/** Returns the edges of the map that the controls and the panel cover. */
export function useMapPadding(hasDestination: boolean): MapContentProps['padding'] {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const textSize = useLayout().isLargeText ? 'largeText' : 'regular';
  const { panelLeft, panelWidth } = useMapLayout();
  const isPortrait = width <= height;
  const cardHeight = hasDestination && isPortrait ? GO_TO_CARD_HEIGHTS[textSize] : 0;
  const panelHeight = isPortrait ? BOTTOM_PANEL_HEIGHTS[textSize] : 0;

  const top = insets.top + TOP_ROW_HEIGHT + cardHeight;
  const right = insets.right;
  // A small phone with large text must keep an area into which the camera can fit bounds.
  const bottom = Math.min(insets.bottom + panelHeight, height / 2);
  const left = isPortrait ? insets.left : panelLeft + panelWidth;
  return useMemo(() => ({ top, right, bottom, left }), [top, right, bottom, left]);
}
