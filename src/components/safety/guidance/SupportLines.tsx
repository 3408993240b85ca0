import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { PHONE_NUMBERS } from '@/domain/safety/phoneNumbers';
import { useGuidanceCountry } from '@/hooks/safety/useGuidanceCountry';

import { PhoneNumberRow } from './PhoneNumberRow';

export function SupportLines(): ReactElement {
  const { t } = useTranslation('safety');
  const { support } = PHONE_NUMBERS[useGuidanceCountry()];
  if (support.length === 0) return <Notice message={t('phone.localSupport')} />;

  return (
    <ListGroup>
      {support.map((phoneNumber) => (
        <PhoneNumberRow key={phoneNumber.service} phoneNumber={phoneNumber} />
      ))}
    </ListGroup>
  );
}
