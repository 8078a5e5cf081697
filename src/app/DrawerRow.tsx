import { Pressable } from 'react-native';

import { AppText } from '../ui/AppText';
import { Icon, type IconGlyph } from '../ui/Icon';
import { RADIUS, SPACING, TOUCH_TARGET } from '../ui/theme/metrics';
import { createThemedStyles } from '../ui/theme/useTheme';

interface DrawerRowProps {
  icon: IconGlyph;
  label: string;
  badge?: string;
  isSelected: boolean;
  onPress(): void;
}

export function DrawerRow({ icon, label, badge, isSelected, onPress }: DrawerRowProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="menuitem"
      aria-selected={isSelected}
      onPress={onPress}
      style={({ pressed }) => [styles.row, (pressed || isSelected) && styles.highlighted]}
    >
      <Icon glyph={icon} color={isSelected ? 'primary' : 'textSecondary'} />
      <AppText
        variant="bodyStrong"
        color={isSelected ? 'primary' : 'textPrimary'}
        style={styles.label}
      >
        {label}
      </AppText>
      {badge ? (
        <AppText variant="label" color="successText" style={styles.badge}>
          {badge}
        </AppText>
      ) : null}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.card,
  },
  highlighted: { backgroundColor: colors.surfaceVariant },
  label: { flex: 1 },
  badge: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.chip,
    borderWidth: 1.5,
    borderColor: colors.successText,
  },
}));
