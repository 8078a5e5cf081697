import { View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from './theme/metrics';
import { createThemedStyles } from './theme/useTheme';

interface CardProps extends ViewProps {
  /** Set to false when the children are rows that bring their own padding. */
  isPadded?: boolean;
}

export function Card({ isPadded = true, style, ...viewProps }: CardProps) {
  const styles = useStyles();
  return <View style={[styles.card, isPadded && styles.padded, style]} {...viewProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
}));
