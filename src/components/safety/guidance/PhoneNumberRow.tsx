import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { IconBadge } from '@/components/ui/IconBadge';
import { Text } from '@/components/ui/Text';
import type { PhoneNumber } from '@/domain/safety/phoneNumbers';

import { openPhoneNumber } from './openPhoneNumber';

export function PhoneNumberRow({ phoneNumber }: { phoneNumber: PhoneNumber }): ReactElement {
  const { t } = useTranslation('safety');
  const { service, number, channel } = phoneNumber;
  const name = t(`services.${service}.name`);
  const description = t(`services.${service}.description`);

  return (
    <Pressable
      role="button"
      aria-label={t(`phone.${channel}Service`, { name, number })}
      accessibilityHint={description}
      onPress={() => openPhoneNumber(phoneNumber)}
      className="min-h-14 flex-row items-center gap-3 py-2.5 active:opacity-60"
    >
      <IconBadge icon={channel === 'call' ? 'call' : 'chatbubble'} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="max-w-full">
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="caption" tone="muted">
            {description}
          </Text>
        </View>
        <Text variant="figure" tone="accent">
          {number}
        </Text>
      </View>
    </Pressable>
  );
}
