import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import type { SoftTone } from '@/components/ui/softTones';
import { Text } from '@/components/ui/Text';

interface DayCardProps {
  icon: IconName;
  tone: SoftTone;
  label: string;
  title: string;
  message: string;
  children?: ReactNode;
}

/** The card for a part of the day that has no exercises to list. */
export function DayCard({
  icon,
  tone,
  label,
  title,
  message,
  children,
}: DayCardProps): ReactElement {
  return (
    <Card className="gap-2.5">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="label" tone={tone}>
            {label}
          </Text>
          <Text variant="heading" role="heading">
            {title}
          </Text>
        </View>
        <IconBadge icon={icon} tone={tone} />
      </View>
      <Text tone="muted">{message}</Text>
      {children}
    </Card>
  );
}
