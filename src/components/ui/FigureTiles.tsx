import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Text } from './Text';

/** Headline figures, three to a row where they fit. */
export function FigureTiles({
  tiles,
}: {
  tiles: { figure: string; label: string }[];
}): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      {tiles.map(({ figure, label }) => (
        <Card key={label} accessible padding="none" className="min-w-[30%] grow px-3 py-2.5">
          <Text variant="figureLarge">{figure}</Text>
          <Text variant="label">{label}</Text>
        </Card>
      ))}
    </View>
  );
}
