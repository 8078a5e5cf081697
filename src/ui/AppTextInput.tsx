import type { ComponentPropsWithRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { TOUCH_TARGET } from './theme/metrics';
import { getMaxFontScale, TYPOGRAPHY } from './theme/typography';
import { useTheme } from './theme/useTheme';

export type AppTextInputProps = ComponentPropsWithRef<typeof TextInput>;

/** A borderless input in the theme's colours. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps) {
  const { themeName, colors } = useTheme();
  return (
    <TextInput
      maxFontSizeMultiplier={getMaxFontScale(TYPOGRAPHY.body.fontFamily)}
      keyboardAppearance={themeName === 'day' ? 'light' : 'dark'}
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.primary}
      style={[styles.input, { color: colors.textPrimary }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: TOUCH_TARGET,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
});
