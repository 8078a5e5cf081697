import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../ui/AppText';
import { NavigationButton } from '../../ui/NavigationButton';
import { SPACING, TOUCH_TARGET } from '../../ui/theme/metrics';
import { createThemedStyles, useTheme } from '../../ui/theme/useTheme';
import { useLayout } from '../../ui/useLayout';

export const POSTER_BAR_HEIGHT = TOUCH_TARGET + 2 * SPACING.sm;

/** The back button over a poster. It becomes an opaque header once text scrolls under it. */
export function PosterBar({ title, isOpaque }: { title: string; isOpaque: boolean }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isLargeText } = useLayout();
  // The dark themes' light status bar would be unreadable on a poster's pale sky.
  const isStatusBarOpaque = useTheme().themeName !== 'day' || isOpaque;
  return (
    <View style={styles.overlay}>
      <View style={[{ height: insets.top }, isStatusBarOpaque && styles.statusBar]} />
      <View style={[styles.bar, isOpaque && styles.opaqueBar]}>
        <NavigationButton kind="back" variant={isOpaque ? 'plain' : 'floating'} />
        {isOpaque && (
          <AppText aria-hidden variant={isLargeText ? 'bodyStrong' : 'title'} numberOfLines={1}>
            {title}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
  statusBar: { backgroundColor: colors.surface },
  bar: {
    height: POSTER_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    pointerEvents: 'box-none',
  },
  opaqueBar: {
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
    pointerEvents: 'auto',
  },
}));
