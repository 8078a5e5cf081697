import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { NavigationButton, type NavigationButtonProps } from './NavigationButton';
import { SPACING, TOUCH_TARGET } from './theme/metrics';
import { useTheme } from './theme/useTheme';
import { useLayout } from './useLayout';

interface ScreenProps {
  title: string;
  navigationButton: NavigationButtonProps['kind'];
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  /** `surface` suits full-width lists, `background` suits cards. */
  fill?: 'background' | 'surface';
  children: ReactNode;
}

/** A header over the content. The content handles the bottom inset, so that it can scroll there. */
export function Screen({
  title,
  navigationButton,
  actions,
  fill = 'background',
  children,
}: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { hasPermanentDrawer, isLargeText } = useLayout();
  // Without a button before it, the title lines up with the cards at the tablet's margin.
  const isAboveCards = hasPermanentDrawer && navigationButton === 'menu' && fill === 'background';
  const frameStyle = {
    backgroundColor: colors[fill],
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.screen, frameStyle]}>
      <View style={[styles.header, isAboveCards && styles.aboveCards]}>
        <NavigationButton kind={navigationButton} />
        <AppText role="heading" variant={isLargeText ? 'bodyStrong' : 'title'} style={styles.title}>
          {title}
        </AppText>
        {actions}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    minHeight: TOUCH_TARGET + SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
  },
  aboveCards: { paddingLeft: SPACING.md },
  title: { flex: 1, paddingHorizontal: SPACING.md },
});
