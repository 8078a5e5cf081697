import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../ui/theme/metrics';
import { useLayout } from '../../../ui/useLayout';

/** Two controls of equal width side by side. They stack in a narrow panel and for large text. */
export function ControlPair({ children }: { children: [ReactNode, ReactNode] }) {
  const { isLargeText } = useLayout();
  return (
    <View style={[styles.group, !isLargeText && styles.row]}>
      <View style={!isLargeText && styles.cell}>{children[0]}</View>
      <View style={!isLargeText && styles.cell}>{children[1]}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { flexGrow: 1, flexBasis: 150 },
});
