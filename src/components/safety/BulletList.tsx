import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { joinClassNames } from '@/utils/joinClassNames';

const BULLET_CLASS_NAMES = {
  default: 'bg-accent-text',
  warning: 'bg-warning',
  danger: 'bg-danger',
};

interface BulletListProps {
  items: string[];
  tone?: keyof typeof BULLET_CLASS_NAMES;
}

export function BulletList({ items, tone = 'default' }: BulletListProps): ReactElement {
  return (
    <View role="list" className="gap-2">
      {items.map((item) => (
        <View key={item} role="listitem" className="flex-row gap-2.5">
          <View
            className={joinClassNames('mt-2 h-1.5 w-1.5 rounded-full', BULLET_CLASS_NAMES[tone])}
          />
          <Text className="flex-1">{item}</Text>
        </View>
      ))}
    </View>
  );
}
