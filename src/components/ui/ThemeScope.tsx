import { vars } from 'nativewind';
import { use, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { parseColorChannels, themes, type ThemeColors } from '@/constants/theme';
import { ThemeNameContext } from '@/hooks/ui/useThemeColors';

function createVariables(colors: ThemeColors): ReturnType<typeof vars> {
  const entries = Object.entries(colors).map(([token, color]) => [
    `--${token}`,
    parseColorChannels(color).join(' '),
  ]);
  return vars(Object.fromEntries(entries));
}

const VARIABLES = { dark: createVariables(themes.dark), light: createVariables(themes.light) };

/** Defines the variables behind the colour classes. A modal has its own root view and needs its own scope. */
export function ThemeScope({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="flex-1" style={VARIABLES[use(ThemeNameContext)]}>
      {children}
    </View>
  );
}
