import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Exercise } from '@/domain/programme/types';
import { calculateBarLoading } from '@/domain/session/plates';
import { parseEntryValue, type EntryField, type SetEntry } from '@/domain/session/setEntry';
import { useIsNarrow } from '@/hooks/ui/useIsNarrow';

import { PlateDiagram } from './PlateDiagram';
import { StepperField } from './StepperField';

export const SIDE_BY_SIDE_MIN_WIDTH = 375;

interface SetFieldsProps {
  control: Control<SetEntry>;
  fields: EntryField[];
  exercise: Exercise;
}

/** The load and the reps, seconds or metres of one set, with the plates for a bar. */
export function SetFields({ control, fields, exercise }: SetFieldsProps): ReactElement {
  const { t } = useTranslation('session', { keyPrefix: 'entry' });
  const isFullWidth = useIsNarrow(SIDE_BY_SIDE_MIN_WIDTH) || fields.length === 1;
  const kgText = useWatch({ control, name: 'kg' });
  const kgField = fields.find(({ name }) => name === 'kg');
  const kg = kgField ? parseEntryValue(kgText, kgField) : null;
  const loading = kg === null ? null : calculateBarLoading(kg, exercise.implement);

  function getUnit({ name }: EntryField): string {
    const unit = t(`units.${name}`);
    if (name !== 'kg') return exercise.isPerSide ? t('perSide', { unit }) : unit;
    if (exercise.implement === 'dumbbell') return t('perDumbbell');
    return exercise.implement === 'backpack' ? t('inBackpack') : unit;
  }

  return (
    <View className="gap-2">
      <View className={isFullWidth ? 'gap-2' : 'flex-row gap-2'}>
        {fields.map((field) => (
          <StepperField
            key={field.name}
            control={control}
            field={field}
            unit={getUnit(field)}
            isFullWidth={isFullWidth}
          />
        ))}
      </View>
      {loading && (
        <PlateDiagram loading={loading} showsBarMass={exercise.implement === 'trapBar'} />
      )}
    </View>
  );
}
