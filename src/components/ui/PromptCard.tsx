import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

interface PromptCardProps {
  icon: IconName;
  title: string;
  message: string;
  onPress: () => void;
}

/** A one-row card that opens a short task that is due today. */
export function PromptCard({ icon, title, message, onPress }: PromptCardProps): ReactElement {
  return (
    <Card padding="compact" className="flex-row items-center gap-3" onPress={onPress}>
      <IconBadge icon={icon} />
      <View className="flex-1">
        <Text variant="subheading">{title}</Text>
        <Text variant="caption" tone="muted">
          {message}
        </Text>
      </View>
      <Icon name="arrow-forward-circle" size={28} tone="accent" />
    </Card>
  );
}
