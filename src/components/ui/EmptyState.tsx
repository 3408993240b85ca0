import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import type { SoftTone } from './softTones';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: SoftTone;
  /** The step that fixes what is missing. */
  action?: {
    label: string;
    onPress: () => void;
    icon?: IconName;
    variant?: 'primary' | 'secondary';
  };
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Card className="gap-3">
      <View className="items-center gap-2 px-2 py-3">
        <IconBadge icon={icon} tone={tone} size="large" />
        <Text variant="heading" role="heading" className="mt-1 text-center">
          {title}
        </Text>
        <Text tone="muted" className="text-center">
          {message}
        </Text>
      </View>
      {action && <Button {...action} />}
      {children}
    </Card>
  );
}
