import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ModalLayer } from './ModalLayer';
import { RADIUS, SPACING } from './theme/metrics';
import { createThemedStyles } from './theme/useTheme';
import { useLayout } from './useLayout';
import { useSheetMotion } from './useSheetMotion';

const SIDE_PANEL_WIDTH = 360;

interface SheetProps {
  title: string;
  onClose(): void;
  /** On a phone, the largest share of the screen's height. Longer content scrolls. */
  maxHeight?: `${number}%`;
  children: ReactNode;
}

/** A bottom sheet, or a side panel on wide screens. Open while it is mounted. */
export function Sheet({ title, onClose, maxHeight = '88%', children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { hasSidePanel, isLargeText } = useLayout();
  const { offset, dragHandlers } = useSheetMotion(onClose);
  const frameStyle = hasSidePanel
    ? [
        styles.sidePanel,
        { width: SIDE_PANEL_WIDTH + insets.right, paddingTop: insets.top },
        { paddingRight: insets.right, transform: [{ translateX: offset }] },
      ]
    : [styles.bottomSheet, { maxHeight, transform: [{ translateY: offset }] }];

  return (
    <ModalLayer onClose={onClose} style={styles.layer}>
      <Animated.View aria-label={title} style={[styles.sheet, frameStyle]}>
        <View {...(hasSidePanel ? {} : dragHandlers)} style={styles.header}>
          {!hasSidePanel && <View style={styles.handle} />}
          <AppText role="heading" variant={isLargeText ? 'headline' : 'title'} style={styles.title}>
            {title}
          </AppText>
          <IconButton icon={X} accessibleName={t('common.close')} onPress={onClose} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles((colors) => ({
  layer: { justifyContent: 'flex-end' },
  sheet: { borderColor: colors.divider, backgroundColor: colors.surface },
  bottomSheet: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  sidePanel: { flex: 1, alignSelf: 'flex-end', borderLeftWidth: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  handle: {
    position: 'absolute',
    top: SPACING.sm,
    left: '50%',
    width: 36,
    height: 4,
    marginLeft: -12,
    borderRadius: 2,
    backgroundColor: colors.outline,
  },
  title: { flex: 1, paddingVertical: SPACING.sm },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg },
}));
