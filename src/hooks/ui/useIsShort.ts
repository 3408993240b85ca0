import { useWindowDimensions } from 'react-native';

/** Returns true when the window, measured in text of the player's size, is shorter than `minimumHeight`. */
export function useIsShort(minimumHeight: number): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < minimumHeight;
}
