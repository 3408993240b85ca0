import type { ReactElement } from 'react';
import { useFieldArray, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FormDateField } from '@/components/ui/form/FormDateField';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { type SeasonSettings, suggestBreak } from '@/domain/seasons/seasonDefaults';
import { useToday } from '@/hooks/time/useToday';

const MAX_BREAK_COUNT = 12;

export function BreakFields({ form }: { form: UseFormReturn<SeasonSettings> }): ReactElement {
  const { t } = useTranslation(['teams', 'common']);
  const today = useToday();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'breaks' });

  return (
    <>
      <Text variant="caption" tone="muted" className="-mt-2 px-1">
        {t('season.breaksHint')}
      </Text>
      {fields.map((field, index) => (
        <View key={field.id}>
          <View className="flex-row flex-wrap gap-3">
            <FormDateField
              control={form.control}
              name={`breaks.${index}.start`}
              label={t('season.breakStart')}
              className="grow basis-40"
            />
            <FormDateField
              control={form.control}
              name={`breaks.${index}.end`}
              label={t('season.breakEnd')}
              className="grow basis-40"
            />
          </View>
          <TextButton
            label={t('common:actions.remove')}
            aria-label={t('season.removeBreak', { number: index + 1 })}
            icon="trash-outline"
            tone="muted"
            size="small"
            onPress={() => remove(index)}
            className="-mb-2 self-end px-1"
          />
        </View>
      ))}
      {fields.length < MAX_BREAK_COUNT && (
        <Button
          label={t('season.addBreak')}
          icon="add"
          variant="secondary"
          size="small"
          onPress={() => append(suggestBreak(form.getValues(), today), { shouldFocus: false })}
        />
      )}
    </>
  );
}
