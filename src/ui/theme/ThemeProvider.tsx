import type { ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';

import type { ThemeName } from './colors';
import { ThemeNameContext } from './useTheme';

interface ThemeProviderProps {
  theme: ThemeName | 'automatic';
  children: ReactNode;
}

export function ThemeProvider({ theme, children }: ThemeProviderProps) {
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'day';
  const themeName = theme === 'automatic' ? systemThemeName : theme;
  return (
    <ThemeNameContext value={themeName}>
      <StatusBar barStyle={themeName === 'day' ? 'dark-content' : 'light-content'} />
      {children}
    </ThemeNameContext>
  );
}
