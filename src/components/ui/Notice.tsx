import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { joinClassNames } from '@/utils/joinClassNames';

import { Icon, type IconName } from './Icon';
import { SOFT_BACKGROUNDS, type SoftTone } from './softTones';
import { Text } from './Text';
import { TextButton } from './TextButton';

const DEFAULT_ICONS: Partial<Record<SoftTone, IconName>> = {
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: SoftTone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Notice({
  message,
  title,
  tone = 'muted',
  icon,
  action,
}: NoticeProps): ReactElement {
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? message : undefined);
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      aria-live={isAlert ? undefined : 'polite'}
      className={joinClassNames('flex-row gap-2.5 rounded-md p-3', SOFT_BACKGROUNDS[tone])}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone] ?? 'information-circle'} size={18} tone={tone} />
      <View className="flex-1 gap-0.5">
        {title ? (
          <Text variant="captionStrong" tone={tone === 'muted' ? 'default' : tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="caption">{message}</Text>
        {action && <TextButton {...action} size="small" className="-mb-3 -mt-1 self-start" />}
      </View>
    </View>
  );
}
