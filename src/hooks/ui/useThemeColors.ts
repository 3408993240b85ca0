import { createContext, use } from 'react';

import { themes, type ThemeColors, type ThemeName } from '@/constants/theme';

export const ThemeNameContext = createContext<ThemeName>('dark');

/** Returns the current theme's colours, for props that take no class name, such as an SVG fill. */
export function useThemeColors(): ThemeColors {
  return themes[use(ThemeNameContext)];
}
