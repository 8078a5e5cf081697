import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from './AppText';
import { ModalLayer } from './ModalLayer';
import { RADIUS, SPACING } from './theme/metrics';
import { createThemedStyles } from './theme/useTheme';
import { useLayout } from './useLayout';

interface DialogProps {
  title: string;
  message?: string;
  onClose(): void;
  /** Further content, and the buttons. */
  children: ReactNode;
}

/** Open while it is mounted. The system's alert cannot follow the Night theme. */
export function Dialog({ title, message, onClose, children }: DialogProps) {
  const styles = useStyles();
  const { isLargeText } = useLayout();
  return (
    <ModalLayer onClose={onClose} style={[styles.layer, isLargeText && styles.wideLayer]}>
      <View role="alertdialog" aria-label={title} style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          <AppText role="heading" variant={isLargeText ? 'headline' : 'title'}>
            {title}
          </AppText>
          {message ? <AppText color="textSecondary">{message}</AppText> : null}
          <View style={styles.actions}>{children}</View>
        </ScrollView>
      </View>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles((colors) => ({
  layer: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.xl },
  wideLayer: { paddingHorizontal: SPACING.sm },
  dialog: {
    width: '100%',
    maxWidth: 420,
    maxHeight: '85%',
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.sm, padding: SPACING.xl },
  actions: { gap: SPACING.sm, marginTop: SPACING.sm },
}));
