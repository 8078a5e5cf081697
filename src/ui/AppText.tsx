import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName } from './theme/colors';
import { FONTS, getMaxFontScale, type TextVariant, TYPOGRAPHY } from './theme/typography';
import { useTheme } from './theme/useTheme';
import { useLineBreaking } from './useLineBreaking';

/** The variant decides how far the text follows the system's text size. */
export interface AppTextProps extends Omit<TextProps, 'maxFontSizeMultiplier'> {
  variant?: TextVariant;
  color?: ColorName;
  /** Gives all digits one width, for a number that changes. Readouts always have it. */
  hasTabularDigits?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  hasTabularDigits = false,
  style,
  children,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  const { isHyphenated, markLineBreaks } = useLineBreaking();
  const typography = TYPOGRAPHY[variant];
  const isTabular = hasTabularDigits || typography.fontFamily === FONTS.numeric;
  return (
    <Text
      // Android ignores soft hyphens without it.
      android_hyphenationFrequency={isHyphenated ? 'normal' : 'none'}
      maxFontSizeMultiplier={getMaxFontScale(typography.fontFamily)}
      style={[
        styles.text,
        typography,
        { color: colors[color] },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    >
      {typeof children === 'string' ? markLineBreaks(children) : children}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, includeFontPadding: false },
  tabular: { fontVariant: ['tabular-nums'] },
});
