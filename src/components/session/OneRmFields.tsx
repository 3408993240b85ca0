import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormNumberField } from '@/components/ui/form/FormNumberField';
import { ONE_RM_LIFT_IDS, ONE_RM_RANGE_KG } from '@/domain/progression/oneRm';
import type { OneRmFormValues } from '@/hooks/progress/useSaveOneRms';

/** An optional one-rep max for each main lift, two to a row where they fit. */
export function OneRmFields({ control }: { control: Control<OneRmFormValues> }): ReactElement {
  const { t } = useTranslation(['session', 'exercises']);
  return (
    <View className="flex-row flex-wrap gap-3">
      {ONE_RM_LIFT_IDS.map((liftId) => (
        <FormNumberField
          key={liftId}
          control={control}
          name={liftId}
          label={t(`exercises:${liftId}.name`)}
          suffix={t('entry.units.kg')}
          isOptional
          {...ONE_RM_RANGE_KG}
          className="grow basis-40"
        />
      ))}
    </View>
  );
}
