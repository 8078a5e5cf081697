import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';
import { SPACING } from './theme/metrics';
import { createThemedStyles } from './theme/useTheme';
import { useLayout } from './useLayout';

interface EmptyStateProps {
  icon?: IconGlyph;
  illustration?: ReactNode;
  title: string;
  message?: string;
  /** The action buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, illustration, title, message, children }: EmptyStateProps) {
  const styles = useStyles();
  // The height of a phone in landscape is needed for the actions.
  const { isLandscapePhone } = useLayout();
  return (
    <View style={styles.container}>
      {!isLandscapePhone && illustration}
      {!isLandscapePhone && icon && (
        <View style={styles.iconDisc}>
          <Icon glyph={icon} color="primary" size={40} />
        </View>
      )}
      <AppText
        role="heading"
        variant="title"
        textBreakStrategy="balanced"
        lineBreakStrategyIOS="push-out"
        style={styles.centered}
      >
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" style={styles.centered}>
          {message}
        </AppText>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
  iconDisc: { padding: SPACING.xl, borderRadius: 44, backgroundColor: colors.surfaceVariant },
  centered: { textAlign: 'center' },
  actions: { alignSelf: 'stretch', gap: SPACING.sm, marginTop: SPACING.sm },
}));
