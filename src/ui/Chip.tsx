import { Pressable, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';
import { PRESSED_STYLE, RADIUS, SPACING, TOUCH_TARGET } from './theme/metrics';
import { createThemedStyles } from './theme/useTheme';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  /** `radio` for one choice of a group, `checkbox` for an independent filter. */
  role: 'radio' | 'checkbox';
  icon?: IconGlyph;
  style?: StyleProp<ViewStyle>;
}

export function Chip({ label, isSelected, onPress, role, icon, style }: ChipProps) {
  const styles = useStyles();
  const contentColor = isSelected ? 'onPrimary' : 'textPrimary';
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={({ pressed }) => [
        styles.chip,
        isSelected && styles.selected,
        pressed && PRESSED_STYLE,
        style,
      ]}
    >
      {icon && <Icon glyph={icon} color={contentColor} size={20} />}
      <AppText variant="label" color={contentColor}>
        {label}
      </AppText>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.chip,
    backgroundColor: colors.surfaceVariant,
  },
  selected: { backgroundColor: colors.primary },
}));
