import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface AdjustableViewProps extends ViewProps {
  'aria-label': string;
  onStep: (direction: 1 | -1) => void;
}

/** One control to a screen reader, which steps its value with a swipe up or down. */
export function AdjustableView({ onStep, ...props }: AdjustableViewProps): ReactElement {
  return (
    <View
      accessible
      // iOS gives `role="slider"` no trait, so VoiceOver could not adjust it.
      accessibilityRole="adjustable"
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      {...props}
    />
  );
}
