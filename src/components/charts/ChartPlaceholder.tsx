import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';

interface ChartPlaceholderProps {
  icon: IconName;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Stands where a chart with no points would be, and says what fills it. */
export function ChartPlaceholder({ icon, message, action }: ChartPlaceholderProps): ReactElement {
  return (
    <View className="min-h-36 items-center justify-center gap-2 rounded-md border-2 border-dashed border-border px-5 py-4">
      <Icon name={icon} size={26} tone="muted" />
      <Text variant="caption" tone="muted" className="text-center">
        {message}
      </Text>
      {action && <TextButton {...action} className="-mb-2" />}
    </View>
  );
}
