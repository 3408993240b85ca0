import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FormNumberField } from '@/components/ui/form/FormNumberField';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import {
  estimateOneRm,
  MAX_ESTIMATE_REPS,
  ONE_RM_RANGE_KG,
  type OneRmLiftId,
} from '@/domain/progression/oneRm';
import { useSaveOneRms } from '@/hooks/progress/useSaveOneRms';
import { showToast } from '@/store/toastStore';
import type { OneRm } from '@/types/records';
import { getExerciseName } from '@/utils/exerciseText';
import { formatNumber } from '@/utils/format';
import { parseDecimal } from '@/utils/parseDecimal';

interface OneRmEntry {
  kg: string;
  reps: string;
}

/** A single is kept as typed; an estimate is rounded to a whole kilogram. */
function calculateEntryKg(entry: Partial<OneRmEntry>): number | null {
  const reps = parseDecimal(entry.reps ?? '');
  const kg = estimateOneRm({ kg: parseDecimal(entry.kg ?? ''), reps });
  return kg !== null && reps !== 1 ? Math.round(kg) : kg;
}

interface OneRmSheetProps {
  liftId: OneRmLiftId;
  source: OneRm['source'];
  currentKg: number | null;
  onClose: () => void;
}

export function OneRmSheet({ liftId, source, currentKg, onClose }: OneRmSheetProps): ReactElement {
  const { t } = useTranslation(['session', 'common']);
  const saveOneRms = useSaveOneRms();
  const { control, handleSubmit } = useForm<OneRmEntry>({
    defaultValues: { kg: currentKg === null ? '' : formatNumber(currentKg), reps: '1' },
  });
  const entry = useWatch({ control });
  const estimatedKg = entry.reps === '1' ? null : calculateEntryKg(entry);
  const name = getExerciseName(liftId);

  const saveEntry = handleSubmit((validEntry) => {
    saveOneRms({ [liftId]: String(calculateEntryKg(validEntry)) }, source);
    showToast({ message: t('oneRm.saved', { name }) });
    onClose();
  });

  return (
    <Sheet
      visible
      label={t(`oneRm.sheetLabel.${source}`)}
      title={name}
      onClose={onClose}
      footer={<Button label={t('common:actions.save')} onPress={saveEntry} />}
    >
      <View className="flex-row flex-wrap gap-3">
        <FormNumberField
          control={control}
          name="kg"
          label={t('oneRm.weight')}
          suffix={t('entry.units.kg')}
          {...ONE_RM_RANGE_KG}
          className="grow basis-32"
        />
        {source === 'estimated' && (
          <FormNumberField
            control={control}
            name="reps"
            label={t('oneRm.reps')}
            min={1}
            max={MAX_ESTIMATE_REPS}
            isInteger
            className="grow basis-32"
          />
        )}
      </View>
      {source === 'estimated' &&
        (estimatedKg === null ? (
          <Notice message={t('oneRm.repsHint')} />
        ) : (
          <Notice
            tone="accent"
            icon="calculator"
            message={t('oneRm.estimate', { kg: estimatedKg })}
          />
        ))}
    </Sheet>
  );
}
