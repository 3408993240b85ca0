import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/ui/Field';
import { FormChoiceField } from '@/components/ui/form/FormChoiceField';
import { FormDateField } from '@/components/ui/form/FormDateField';
import { FormError } from '@/components/ui/form/FormError';
import { FormTextField } from '@/components/ui/form/FormTextField';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/account/useAccount';
import { MAX_NAME_LENGTH } from '@/hooks/ui/useNameRules';
import { useToday } from '@/hooks/time/useToday';
import type { AccountUpdate } from '@/services/api/account';
import { formatDate } from '@/utils/formatDate';

const EARLIEST_DATE_OF_BIRTH = '1925-01-01';
const INITIAL_DATE_OF_BIRTH = '2000-01-01';

export function AccountFields({ control }: { control: Control<AccountUpdate> }): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { dateOfBirth } = useAccount();
  const today = useToday();
  const countryOptions = Object.entries(t('common:countries', { returnObjects: true })).map(
    ([value, label]) => ({ value, label }),
  );

  return (
    <>
      <FormTextField
        control={control}
        name="firstName"
        rules={{ validate: (name) => name.trim() !== '' || t('details.firstNameRequired') }}
        label={t('details.firstName')}
        autoComplete="given-name"
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={MAX_NAME_LENGTH}
      />
      {dateOfBirth === null ? (
        <FormDateField
          control={control}
          name="dateOfBirth"
          rules={{ required: t('details.dateOfBirthRequired') }}
          label={t('details.dateOfBirth')}
          hint={t('details.dateOfBirthHint')}
          minimumDate={EARLIEST_DATE_OF_BIRTH}
          maximumDate={today}
          initialDate={INITIAL_DATE_OF_BIRTH}
        />
      ) : (
        <Field label={t('details.dateOfBirth')} hint={t('details.dateOfBirthLocked')}>
          <Text className="overflow-hidden rounded-lg bg-surface-raised p-4">
            {formatDate(dateOfBirth, 'fullDate')}
          </Text>
        </Field>
      )}
      <FormChoiceField
        variant="sheet"
        control={control}
        name="country"
        rules={{ required: t('details.countryRequired') }}
        label={t('details.country')}
        hint={t('details.countryHint')}
        options={countryOptions}
      />
      <FormError control={control} />
    </>
  );
}
