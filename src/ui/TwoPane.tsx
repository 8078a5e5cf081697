import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from './theme/useTheme';
import { useLayout } from './useLayout';

/** The wide layout: a side panel, and a detail or map that fills the rest. */
export function TwoPane({ side, main }: { side: ReactNode; main: ReactNode }) {
  const styles = useStyles();
  const { sidePanelWidth } = useLayout();
  return (
    <View style={styles.panes}>
      <View style={[styles.side, { width: sidePanelWidth }]}>{side}</View>
      <View style={styles.main}>{main}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  side: { borderRightWidth: 1, borderRightColor: colors.divider },
  main: { flex: 1, backgroundColor: colors.background },
}));
