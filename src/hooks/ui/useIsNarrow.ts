import { useWindowDimensions } from 'react-native';

/** Returns true when the window, measured in text of the player's size, is narrower than `minimumWidth`. */
export function useIsNarrow(minimumWidth: number): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minimumWidth;
}
