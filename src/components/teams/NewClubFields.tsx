import { type ReactElement, useDeferredValue, useMemo } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/form/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { findSimilarClubs } from '@/domain/clubs/clubSearch';
import { useClubIndex } from '@/hooks/teams/useClubs';
import { useNameRules } from '@/hooks/ui/useNameRules';
import type { ClubSummary } from '@/services/api/clubs';

import { ClubList } from './ClubList';

export interface NewTeamValues {
  clubName: string;
  town: string;
  name: string;
}

interface NewClubFieldsProps {
  control: Control<NewTeamValues>;
  onSelectExisting: (club: ClubSummary) => void;
}

/** A new club's name and town, with the listed clubs that it might duplicate. */
export function NewClubFields({ control, onSelectExisting }: NewClubFieldsProps): ReactElement {
  const { t } = useTranslation('teams');
  const { data: index } = useClubIndex();
  const clubName = useDeferredValue(useWatch({ control, name: 'clubName' }));
  const similarClubs = useMemo(() => findSimilarClubs(index ?? [], clubName), [index, clubName]);

  return (
    <>
      <FormTextField
        control={control}
        name="clubName"
        rules={useNameRules(t('create.clubNameRequired'))}
        label={t('create.clubName')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {similarClubs.length > 0 && (
        <>
          <Notice tone="warning" title={t('create.similarTitle')} message={t('create.similar')} />
          <ClubList clubs={similarClubs} onSelect={onSelectExisting} />
        </>
      )}
      <FormTextField
        control={control}
        name="town"
        rules={useNameRules()}
        label={t('create.town')}
        autoCapitalize="words"
      />
    </>
  );
}
