import type { ReactNode } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NavigationButton } from '../../ui/NavigationButton';
import { SosButton } from '../../ui/SosButton';
import { SPACING, TOUCH_TARGET } from '../../ui/theme/metrics';
import { useLayout } from '../../ui/useLayout';
import { MapStatus } from './MapStatus';
import { CONTROL_INSET, useMapLayout } from './useMapLayout';
import { ZoomButtons } from './ZoomButtons';

/** The space below the zoom buttons that the footer and a panel with a banner can fill. */
const RESERVED_HEIGHTS = { footer: 56, panel: 360, largeTextPanel: 600 };

interface MapControlsProps {
  toolbar: ReactNode;
  onZoom(zoomDelta: number): void;
  /** Reports the size of the top row together with the status below it. */
  onLayout(event: LayoutChangeEvent): void;
}

/** Everything that floats over the top and the right of the map. */
export function MapControls({ toolbar, onZoom, onLayout }: MapControlsProps) {
  const insets = useSafeAreaInsets();
  const { isLargeText } = useLayout();
  const { panelPlacement, panelLeft, panelWidth } = useMapLayout();
  const isBesidePanel = panelPlacement === 'side';
  const panelHeight = isLargeText ? RESERVED_HEIGHTS.largeTextPanel : RESERVED_HEIGHTS.panel;
  const reservedHeight = panelPlacement === 'bottom' ? panelHeight : RESERVED_HEIGHTS.footer;
  const frameStyle = {
    top: insets.top + SPACING.sm,
    right: insets.right + CONTROL_INSET,
    bottom: insets.bottom,
    left: (isBesidePanel ? panelLeft + panelWidth : insets.left) + CONTROL_INSET,
  };

  return (
    <View style={[styles.frame, frameStyle]}>
      <View testID="map-controls" style={styles.leadingColumn} onLayout={onLayout}>
        <View style={styles.topRow}>
          <NavigationButton kind="menu" variant="floating" />
          {toolbar}
        </View>
        <MapStatus />
      </View>
      <View style={styles.trailingColumn}>
        <SosButton />
        <View style={styles.zoom}>
          <ZoomButtons onZoom={onZoom} />
        </View>
        <View style={[styles.reservedSpace, { flexBasis: reservedHeight }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    pointerEvents: 'box-none',
    position: 'absolute',
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  leadingColumn: {
    pointerEvents: 'box-none',
    flex: 1,
    maxWidth: 440,
    alignSelf: 'flex-start',
    alignItems: 'flex-start',
    gap: SPACING.sm,
  },
  topRow: {
    pointerEvents: 'box-none',
    alignSelf: 'stretch',
    flexDirection: 'row',
    gap: SPACING.sm,
  },
  trailingColumn: { pointerEvents: 'box-none', width: TOUCH_TARGET },
  zoom: { marginTop: 'auto', paddingTop: SPACING.sm },
  reservedSpace: { pointerEvents: 'none', flexShrink: 1 },
});
