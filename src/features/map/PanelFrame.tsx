import type { ReactNode } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, TOUCH_TARGET } from '../../ui/theme/metrics';
import { useMapLayout } from './useMapLayout';

/** The panel leaves room for SOS, the two zoom buttons and their gaps. */
const CONTROLS_HEIGHT = 3 * TOUCH_TARGET + 3 * SPACING.sm;

interface PanelFrameProps {
  footer: ReactNode;
  panel: ReactNode;
  /** Reports the size of the panel, with its margins. */
  onPanelLayout(event: LayoutChangeEvent): void;
}

/** Puts the footer above the panel on a phone, and beside it on a wide screen. */
export function PanelFrame({ footer, panel, onPanelLayout }: PanelFrameProps) {
  const insets = useSafeAreaInsets();
  const { panelPlacement } = useMapLayout();
  const top = insets.top + (panelPlacement === 'side' ? SPACING.sm : CONTROLS_HEIGHT);
  const measuredPanel = (
    <View testID="map-panel" style={styles.panel} onLayout={onPanelLayout}>
      {panel}
    </View>
  );
  if (panelPlacement === 'bottom') {
    return (
      <View style={[styles.frame, styles.column, { top }]}>
        <View style={styles.footerAnchor}>
          <View style={styles.footerAbove}>{footer}</View>
        </View>
        {measuredPanel}
      </View>
    );
  }
  const footerInsets = { paddingRight: insets.right, paddingBottom: insets.bottom };
  return (
    <View style={[styles.frame, styles.row, { top }]}>
      <View style={styles.column}>{measuredPanel}</View>
      <View style={[styles.footerBeside, footerInsets]}>{footer}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { pointerEvents: 'box-none', position: 'absolute', right: 0, bottom: 0, left: 0 },
  column: { pointerEvents: 'box-none', justifyContent: 'flex-end' },
  panel: { pointerEvents: 'box-none', flexShrink: 1 },
  row: { flexDirection: 'row' },
  footerAnchor: { pointerEvents: 'none' },
  footerAbove: { position: 'absolute', right: 0, bottom: 0, left: 0 },
  footerBeside: { pointerEvents: 'none', flex: 1, justifyContent: 'flex-end' },
});
