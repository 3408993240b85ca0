import {
  DarkTheme,
  DefaultTheme,
  ThemeProvider as NavigationThemeProvider,
  type Theme,
} from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Appearance, useColorScheme } from 'react-native';

import { themes, type ThemeColors, type ThemeName } from '@/constants/theme';
import { ThemeNameContext } from '@/hooks/ui/useThemeColors';

import { ThemeScope } from './ThemeScope';

function createNavigationTheme(baseTheme: Theme, colors: ThemeColors): Theme {
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.background, card: colors.surface },
  };
}

const NAVIGATION_THEMES = {
  dark: createNavigationTheme(DarkTheme, themes.dark),
  light: createNavigationTheme(DefaultTheme, themes.light),
};

interface ThemeProviderProps {
  preference: ThemeName | 'system';
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactElement {
  const systemThemeName = useColorScheme() === 'light' ? 'light' : 'dark';
  const themeName = preference === 'system' ? systemThemeName : preference;

  useEffect(() => {
    // Keyboards and native pickers follow this override. react-native-web does not define the method.
    Appearance.setColorScheme?.(preference === 'system' ? 'auto' : preference);
  }, [preference]);

  useEffect(() => {
    void setBackgroundColorAsync(themes[themeName].background);
  }, [themeName]);

  return (
    <ThemeNameContext value={themeName}>
      <NavigationThemeProvider value={NAVIGATION_THEMES[themeName]}>
        <StatusBar style={themeName === 'dark' ? 'light' : 'dark'} />
        <ThemeScope>{children}</ThemeScope>
      </NavigationThemeProvider>
    </ThemeNameContext>
  );
}
