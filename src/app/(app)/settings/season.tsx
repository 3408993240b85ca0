import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteSeasonButton } from '@/components/seasonSettings/DeleteSeasonButton';
import { OtherSeasons } from '@/components/seasonSettings/OtherSeasons';
import { SeasonForm } from '@/components/seasonSettings/SeasonForm';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { formatSeasonYears } from '@/domain/seasons/seasonList';
import { useGoBack } from '@/hooks/ui/useGoBack';
import { useSeasonToEdit } from '@/hooks/seasons/useSeasonToEdit';
import { showToast } from '@/store/toastStore';

export default function SeasonSettingsRoute(): ReactElement {
  const { t } = useTranslation('teams');
  const goBack = useGoBack();
  const { season: seasonKey } = useLocalSearchParams<{ season?: string }>();
  const season = useSeasonToEdit(seasonKey);

  function handleSaved(): void {
    showToast({ message: t('season.saved') });
    goBack();
  }

  return (
    <SeasonForm
      key={season?.id}
      season={season}
      onDone={handleSaved}
      header={
        <ScreenHeader
          navigation="back"
          label={season && t('season.name', { years: formatSeasonYears(season) })}
          title={t(seasonKey === 'next' ? 'season.nextTitle' : 'season.title')}
          description={t(season?.id ? 'season.description' : 'season.nextDescription')}
        />
      }
    >
      {season?.id && <DeleteSeasonButton seasonId={season.id} onDeleted={goBack} />}
      {season?.id && seasonKey === undefined && <OtherSeasons shownId={season.id} />}
    </SeasonForm>
  );
}
