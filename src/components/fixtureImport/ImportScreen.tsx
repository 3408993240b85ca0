import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UnavailableScreen } from '@/components/ui/UnavailableScreen';
import { useGoBack } from '@/hooks/ui/useGoBack';
import { useOrganisedTeams } from '@/hooks/teams/useTeams';

import { ImportSteps } from './ImportSteps';

/** Imports into `teamId`, or else into the first team that the player organises. */
export function ImportScreen({ teamId }: { teamId?: string }): ReactElement {
  const { t } = useTranslation('fixtureImport');
  const goBack = useGoBack('/fixtures');
  const [selectedTeamId, setSelectedTeamId] = useState(teamId);
  const organisedTeams = useOrganisedTeams();
  const team = organisedTeams.find(({ id }) => id === selectedTeamId) ?? organisedTeams[0];

  if (team)
    return (
      <ImportSteps team={team} organisedTeams={organisedTeams} onChangeTeam={setSelectedTeamId} />
    );
  return (
    <UnavailableScreen
      navigation="close"
      fallbackHref="/fixtures"
      headerTitle={t('entry.title')}
      icon="lock-closed"
      title={t('unavailable.title')}
      message={t('unavailable.message')}
      action={{ label: t('unavailable.action'), onPress: goBack }}
    />
  );
}
