import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

interface AdviceCardProps {
  label: string;
  title?: string;
  tone?: 'default' | 'warning' | 'danger';
  children: ReactNode;
}

export function AdviceCard({
  label,
  title,
  tone = 'default',
  children,
}: AdviceCardProps): ReactElement {
  return (
    <Card variant={tone} className="gap-3">
      <View>
        <Text variant="label" tone={tone === 'default' ? 'muted' : tone}>
          {label}
        </Text>
        {title ? (
          <Text variant="heading" role="heading">
            {title}
          </Text>
        ) : null}
      </View>
      {children}
    </Card>
  );
}
