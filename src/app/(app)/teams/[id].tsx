import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClaimTeamNotice } from '@/components/teams/ClaimTeamNotice';
import { LeaveTeamButton } from '@/components/teams/LeaveTeamButton';
import { OrganiserTools } from '@/components/teams/OrganiserTools';
import { ShareCodeCard } from '@/components/teams/ShareCodeCard';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { UnavailableScreen } from '@/components/ui/UnavailableScreen';
import { useTeams } from '@/hooks/teams/useTeams';

export default function TeamRoute(): ReactElement {
  const { t } = useTranslation('teams');
  const router = useRouter();
  const { id } = useLocalSearchParams<{ id: string }>();
  const team = useTeams().find((row) => row.team.id === id)?.team;

  if (!team) {
    return (
      <UnavailableScreen
        navigation="back"
        fallbackHref="/teams"
        headerTitle={t('list.title')}
        icon="people"
        tone="muted"
        title={t('team.missingTitle')}
        message={t('team.missingMessage')}
        action={{ label: t('list.find'), onPress: () => router.replace('/teams/find') }}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader
        navigation="back"
        fallbackHref="/teams"
        label={team.clubName}
        title={team.name}
        description={t('playerCount', { count: team.memberCount })}
      />
      <ClaimTeamNotice team={team} />
      <ShareCodeCard team={team} />
      {team.isOrganiser && <OrganiserTools team={team} />}
      {team.hasOrganiser && !team.isOrganiser && (
        <Notice icon="clipboard" message={t('team.memberNote')} />
      )}
      <LeaveTeamButton team={team} />
    </Screen>
  );
}
