import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { FormDateField } from '@/components/ui/form/FormDateField';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { type SeasonDraft, useSeasonForm } from '@/hooks/useSeasonForm';

import { BreakFields } from './BreakFields';
import { ClubWeekFields } from './ClubWeekFields';

interface SeasonFormProps {
  /** Defaults to a new season with the usual dates of the player's country. */
  season?: SeasonDraft;
  /** Called after the season is saved. */
  onDone: () => void;
}

export function SeasonForm({ season, onDone }: SeasonFormProps): ReactElement {
  const { t } = useTranslation('teams');
  const { form, guard, submit } = useSeasonForm(season, onDone);
  const { control } = form;
  const hasErrors = Object.keys(form.formState.errors).length > 0;

  return (
    <>
      <ClubWeekFields control={control} />

      <Text variant="subheading" role="heading" className="mt-3 px-1">
        {t('season.dates')}
      </Text>
      <FormDateField control={control} name="preseasonStart" label={t('season.preseasonStart')} />
      <View className="flex-row flex-wrap gap-3">
        <FormDateField
          control={control}
          name="seasonStart"
          label={t('season.seasonStart')}
          className="grow basis-40"
        />
        <FormDateField
          control={control}
          name="seasonEnd"
          label={t('season.seasonEnd')}
          className="grow basis-40"
        />
      </View>

      <Text variant="subheading" role="heading" className="mt-3 px-1">
        {t('season.breaks')}
      </Text>
      <BreakFields form={form} />

      {hasErrors && <Notice tone="danger" message={t('season.checkFields')} />}
      <Button
        label={t(season ? 'season.save' : 'season.finish')}
        onPress={submit}
        className="mt-2"
      />
      <DiscardSheet guard={guard} />
    </>
  );
}
