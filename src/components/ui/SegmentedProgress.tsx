import type { ReactElement } from 'react';
import { View } from 'react-native';

interface SegmentedProgressProps {
  /** One entry per segment: how much of it is complete, 0 to 1. */
  fractions: number[];
  /** Read by screen readers. */
  label: string;
}

export function SegmentedProgress({ fractions, label }: SegmentedProgressProps): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={label} className="flex-row gap-1">
      {fractions.map((fraction, index) => (
        <View key={index} className="h-[5px] flex-1 overflow-hidden rounded-full bg-border">
          <View className="h-full bg-accent-text" style={{ width: `${fraction * 100}%` }} />
        </View>
      ))}
    </View>
  );
}
