import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';
import type { ColorName } from './theme/colors';
import { PRESSED_STYLE, RADIUS, SPACING, TOUCH_TARGET } from './theme/metrics';
import { useTheme } from './theme/useTheme';

interface ButtonColors {
  content: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const VARIANTS = {
  primary: { content: 'onPrimary', fill: 'primary' },
  secondary: { content: 'textPrimary', fill: 'surfaceVariant' },
  active: { content: 'primary', fill: 'surfaceVariant', border: 'primary' },
  outlined: { content: 'textPrimary', border: 'outline' },
  text: { content: 'primary' },
  destructive: { content: 'dangerText', border: 'dangerText' },
  destructiveText: { content: 'dangerText' },
  /** Filled red means "act now": reserve it for emergencies. */
  emergency: { content: 'onDanger', fill: 'danger' },
} satisfies Record<string, ButtonColors>;

const DISABLED_COLORS: ButtonColors = { content: 'textSecondary', fill: 'surfaceVariant' };

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconGlyph;
  /** Gives the label a smaller size, for buttons that share a row at large text. */
  isDense?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers. */
  accessibleName?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'secondary',
  icon,
  isDense = false,
  isDisabled = false,
  accessibleName,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { content, fill, border }: ButtonColors = isDisabled ? DISABLED_COLORS : VARIANTS[variant];
  const labelVariant = isDense ? 'label' : 'bodyStrong';
  const colorStyle = {
    backgroundColor: fill ? colors[fill] : 'transparent',
    borderColor: border ? colors[border] : 'transparent',
  };
  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [styles.button, colorStyle, pressed && PRESSED_STYLE, style]}
    >
      {icon && <Icon glyph={icon} color={content} size={22} />}
      <AppText
        variant={variant === 'emergency' ? 'title' : labelVariant}
        color={content}
        style={styles.label}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
  },
  label: { textAlign: 'center' },
});
