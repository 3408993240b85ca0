import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

const SWATCH_CLASS_NAMES = {
  band: 'h-3 w-4 rounded-[3px] bg-success-soft',
  marker: 'h-[7px] w-3 rounded-full bg-text',
  filled: 'h-3 w-3 rounded-[3px] border border-accent-text bg-accent',
};

interface ChartLegendProps {
  title: string;
  entries: { swatch: keyof typeof SWATCH_CLASS_NAMES; label: string }[];
}

/** A chart's title, with its key on the same row where there is room. */
export function ChartLegend({ title, entries }: ChartLegendProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
      <Text variant="label" role="heading" className="grow">
        {title}
      </Text>
      <View aria-hidden className="shrink flex-row flex-wrap gap-x-3">
        {entries.map(({ swatch, label }) => (
          <View key={swatch} className="flex-row items-center gap-1.5">
            <View className={SWATCH_CLASS_NAMES[swatch]} />
            <Text variant="caption" tone="muted">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
