import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { FLOATING_SHADOW, RADIUS, TOUCH_TARGET } from './theme/metrics';
import { createThemedStyles } from './theme/useTheme';

export interface SquareButtonProps {
  accessibleName: string;
  onPress(): void;
  /** `floating` is for controls over a map or a picture. */
  variant?: 'floating' | 'filled' | 'plain';
  isDisabled?: boolean;
  children: ReactNode;
}

export function SquareButton({
  accessibleName,
  onPress,
  variant = 'plain',
  isDisabled = false,
  children,
}: SquareButtonProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [styles.button, styles[variant], pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
  },
  floating: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.divider,
    boxShadow: FLOATING_SHADOW,
  },
  filled: { backgroundColor: colors.surfaceVariant },
  plain: {},
  pressed: { backgroundColor: colors.divider },
}));
