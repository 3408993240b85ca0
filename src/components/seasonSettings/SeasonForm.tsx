import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { FormDateField } from '@/components/ui/form/FormDateField';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { type SeasonDraft, useSeasonForm } from '@/hooks/seasons/useSeasonForm';

import { BreakFields } from './BreakFields';
import { ClubWeekFields } from './ClubWeekFields';

interface SeasonFormProps {
  /** Defaults to a new season with the usual dates of the player's country. */
  season?: SeasonDraft;
  /** Called after the season is saved. */
  onDone: () => void;
  header: ReactNode;
  /** Shown below the fields. */
  children?: ReactNode;
}

/** A whole screen, so that the submit button stays in view below the long list of fields. */
export function SeasonForm({ season, onDone, header, children }: SeasonFormProps): ReactElement {
  const { t } = useTranslation('teams');
  const { form, guard, submit } = useSeasonForm(season, onDone);
  const { control } = form;
  const hasErrors = Object.keys(form.formState.errors).length > 0;

  return (
    <Screen
      footer={
        <>
          {hasErrors && <Notice tone="danger" message={t('season.checkFields')} />}
          <Button label={t(season ? 'season.save' : 'season.finish')} onPress={submit} />
        </>
      }
    >
      {header}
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

      {children}
      <DiscardSheet guard={guard} />
    </Screen>
  );
}
