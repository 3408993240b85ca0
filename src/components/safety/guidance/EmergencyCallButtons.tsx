import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { PHONE_NUMBERS } from '@/domain/safety/phoneNumbers';
import { useGuidanceCountry } from '@/hooks/safety/useGuidanceCountry';

import { openPhoneNumber } from './openPhoneNumber';
import { PhoneNumberRow } from './PhoneNumberRow';

export function EmergencyCallButtons(): ReactElement {
  const { t } = useTranslation('safety');
  const [mainNumber, ...otherNumbers] = PHONE_NUMBERS[useGuidanceCountry()].emergency;
  if (!mainNumber) return <Notice tone="danger" icon="call" message={t('phone.localEmergency')} />;

  return (
    <View>
      <Button
        label={t('phone.call', { number: mainNumber.number })}
        variant="danger"
        icon="call"
        onPress={() => openPhoneNumber(mainNumber)}
      />
      {otherNumbers.map((phoneNumber) => (
        <PhoneNumberRow key={phoneNumber.number} phoneNumber={phoneNumber} />
      ))}
    </View>
  );
}
