import { useMemo, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../ui/theme/metrics';
import { useMapLayout } from './useMapLayout';

/** The credits above the panel. */
const FOOTER_HEIGHT = 24;
/** A small phone with large text must keep an area into which the camera can fit bounds. */
const MIN_VIEWPORT_HEIGHT = 80;

function useMeasuredHeight() {
  const [height, setHeight] = useState(0);
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen can report a height of 0.
    if (layout.height > 0) {
      setHeight(Math.round(layout.height));
    }
  }
  return [height, handleLayout] as const;
}

/** Measures the edges of the map that the controls and the panel cover. */
export function useMapPadding() {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { panelPlacement, panelLeft, panelWidth } = useMapLayout();
  const [controlsHeight, handleControlsLayout] = useMeasuredHeight();
  const [panelHeight, handlePanelLayout] = useMeasuredHeight();
  const isBesidePanel = panelPlacement === 'side';

  const bottom = (isBesidePanel ? insets.bottom : panelHeight) + FOOTER_HEIGHT;
  const top = Math.min(
    insets.top + SPACING.sm + controlsHeight,
    height - bottom - MIN_VIEWPORT_HEIGHT,
  );
  const right = insets.right;
  const left = isBesidePanel ? panelLeft + panelWidth : insets.left;
  const padding = useMemo(() => ({ top, right, bottom, left }), [top, right, bottom, left]);
  return { padding, handleControlsLayout, handlePanelLayout };
}
