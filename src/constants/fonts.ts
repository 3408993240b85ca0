// A package's root module requires every weight, so each one is imported by its own path.
import { BarlowCondensed_600SemiBold } from '@expo-google-fonts/barlow-condensed/600SemiBold';
import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import { JetBrainsMono_700Bold } from '@expo-google-fonts/jetbrains-mono/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';

export const FONT_FAMILIES = {
  title: 'BarlowCondensed_700Bold',
  label: 'BarlowCondensed_600SemiBold',
  figure: 'JetBrainsMono_400Regular',
  figureBold: 'JetBrainsMono_700Bold',
} as const;

/** The argument of `useFonts`. */
export const fonts = {
  [FONT_FAMILIES.title]: BarlowCondensed_700Bold,
  [FONT_FAMILIES.label]: BarlowCondensed_600SemiBold,
  [FONT_FAMILIES.figure]: JetBrainsMono_400Regular,
  [FONT_FAMILIES.figureBold]: JetBrainsMono_700Bold,
  ...Ionicons.font,
};
