import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { READING_COLUMN_STYLE, SPACING } from './theme/metrics';
import { useLayout } from './useLayout';

/** A screen's scrolling content: a centred column that stays clear of the home bar. */
export function ScrollColumn({ children }: { children: ReactNode }) {
  const { screenMargin } = useLayout();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.column,
        { paddingHorizontal: screenMargin, paddingBottom: insets.bottom + SPACING.xl },
      ]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: { ...READING_COLUMN_STYLE, flexGrow: 1, gap: SPACING.xl, paddingTop: SPACING.sm },
});
