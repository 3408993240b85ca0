import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Skeleton } from '@/components/ui/Skeleton';
import { useClubDetail } from '@/hooks/teams/useClubs';
import { useJoinTeam } from '@/hooks/teams/useTeamActions';
import { useTeams } from '@/hooks/teams/useTeams';
import type { ClubSummary } from '@/services/api/clubs';
import type { Team } from '@/types/records';

import { TeamErrorNotice } from './TeamErrorNotice';

interface ClubTeamsSheetProps {
  club: ClubSummary;
  partnerCode: string | null;
  includesFreeMonth: boolean;
  onJoined: (team: Team) => void;
  onAddTeam: () => void;
  onClose: () => void;
}

export function ClubTeamsSheet({
  club,
  partnerCode,
  includesFreeMonth,
  onJoined,
  onAddTeam,
  onClose,
}: ClubTeamsSheetProps): ReactElement {
  const { t } = useTranslation('teams');
  const { data: detail, isError, refetch } = useClubDetail(club.id);
  const joinTeam = useJoinTeam(partnerCode);
  const joinedTeamIds = useTeams().map(({ team }) => team.id);
  const isEmpty = detail?.teams.length === 0;

  function renderJoinState(teamId: string): ReactElement {
    if (joinTeam.isPending && joinTeam.variables === teamId) {
      return <Chip label={t('club.joining')} />;
    }
    return joinedTeamIds.includes(teamId) ? (
      <Chip label={t('club.joined')} tone="success" icon="checkmark" />
    ) : (
      <Chip label={t('club.join')} tone="accent" />
    );
  }

  function selectTeam(teamId: string): void {
    if (!joinTeam.isPending) joinTeam.mutate(teamId, { onSuccess: onJoined });
  }

  return (
    <Sheet
      visible
      label={t('club.label')}
      title={club.name}
      onClose={onClose}
      footer={
        detail && (
          <Button
            label={t('club.addTeam')}
            icon="add"
            variant={isEmpty ? 'primary' : 'secondary'}
            onPress={onAddTeam}
          />
        )
      }
    >
      {includesFreeMonth && (
        <Notice tone="accent" icon="gift" title={t('club.offerTitle')} message={t('club.offer')} />
      )}
      {!detail && isError && <ErrorState onRetry={() => void refetch()} />}
      {!detail && !isError && <Skeleton count={2} />}
      {isEmpty && <Notice icon="people" message={t('club.noTeams')} />}
      {detail && !isEmpty && (
        <ListGroup>
          {detail.teams.map((team) => (
            <ListRow
              key={team.id}
              title={team.name}
              subtitle={[
                t('playerCount', { count: team.memberCount }),
                t('club.upcomingCount', { count: team.upcomingFixtureCount }),
              ].join(' · ')}
              trailing={renderJoinState(team.id)}
              onPress={() => selectTeam(team.id)}
            />
          ))}
        </ListGroup>
      )}
      <TeamErrorNotice error={joinTeam.error} />
    </Sheet>
  );
}
