import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/ui/SelectField';
import { PHONE_NUMBERS } from '@/domain/safety/phoneNumbers';
import { useGuidanceCountry } from '@/hooks/safety/useGuidanceCountry';
import { chooseGuidanceCountry } from '@/store/guidanceCountryStore';
import type { Country } from '@/types/records';

const COUNTRIES = Object.keys(PHONE_NUMBERS) as Country[];

export function GuidanceCountryField({ label }: { label?: string }): ReactElement {
  const { t } = useTranslation(['safety', 'common']);
  return (
    <SelectField
      label={label ?? t('phone.country')}
      options={COUNTRIES.map((value) => ({ value, label: t(`common:countries.${value}`) }))}
      value={useGuidanceCountry()}
      onChange={chooseGuidanceCountry}
    />
  );
}
