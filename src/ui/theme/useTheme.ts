import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { type Colors, THEME_COLORS, type ThemeName } from './colors';

export const ThemeNameContext = createContext<ThemeName>('day');

export function useTheme(): { themeName: ThemeName; colors: Colors } {
  const themeName = useContext(ThemeNameContext);
  return { themeName, colors: THEME_COLORS[themeName] };
}

type Styles = Parameters<typeof StyleSheet.create>[0];

/** Returns a hook for a style sheet that depends on the theme. Each theme's sheet is built once. */
export function createThemedStyles<Sheet extends Styles>(
  createSheet: (colors: Colors) => Sheet & Styles,
): () => Sheet {
  const sheets: Partial<Record<ThemeName, Sheet>> = {};
  return function useThemedStyles() {
    const { themeName, colors } = useTheme();
    return (sheets[themeName] ??= StyleSheet.create(createSheet(colors)));
  };
}
