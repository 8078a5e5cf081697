import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_READING_WIDTH, SPACING } from './theme/metrics';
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
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_READING_WIDTH + 2 * SPACING.xl,
    alignSelf: 'center',
    gap: SPACING.xl,
    paddingTop: SPACING.sm,
  },
});
