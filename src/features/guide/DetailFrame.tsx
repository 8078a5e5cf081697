import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../ui/theme/useTheme';
import { useLayout } from '../../ui/useLayout';

interface DetailFrameProps {
  /** A map or picture that takes the right half of a wide screen. Narrow screens omit it. */
  secondaryPane?: ReactNode;
  children: ReactNode;
}

/** The root of a screen that shows a `PosterLayout`. */
export function DetailFrame({ secondaryPane, children }: DetailFrameProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasSecondaryPane = useLayout().hasSidePanel && Boolean(secondaryPane);
  const insetStyle = {
    paddingLeft: insets.left,
    paddingRight: hasSecondaryPane ? 0 : insets.right,
  };
  return (
    <View style={[styles.frame, insetStyle]}>
      <View style={styles.half}>{children}</View>
      {hasSecondaryPane && <View style={[styles.half, styles.secondaryPane]}>{secondaryPane}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, flexDirection: 'row', backgroundColor: colors.surface },
  half: { flex: 1 },
  secondaryPane: { borderLeftWidth: 1, borderLeftColor: colors.divider },
}));
