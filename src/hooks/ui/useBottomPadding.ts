import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const GUTTER = 16;

/** Returns the padding that keeps the end of a screen's content above the tab bar or the home bar. */
export function useBottomPadding(): number {
  const insets = useSafeAreaInsets();
  return (use(BottomTabBarHeightContext) ?? insets.bottom) + GUTTER;
}
