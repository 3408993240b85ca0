import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { PHONE_NUMBERS } from '@/domain/safety/phoneNumbers';
import { useGuidanceCountry } from '@/hooks/safety/useGuidanceCountry';

import { PhoneNumberRow } from './PhoneNumberRow';

export function UrgentCareNumbers(): ReactElement {
  const { t } = useTranslation('safety');
  const { urgent } = PHONE_NUMBERS[useGuidanceCountry()];
  return (
    <View className="gap-2">
      <Text tone="muted">{t('phone.localUrgent')}</Text>
      {urgent.map((phoneNumber) => (
        <View key={phoneNumber.number} className="rounded-md bg-surface-raised px-3">
          <PhoneNumberRow phoneNumber={phoneNumber} />
        </View>
      ))}
    </View>
  );
}
