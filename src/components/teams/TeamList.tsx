import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useTeams } from '@/hooks/teams/useTeams';
import { useIsNarrow } from '@/hooks/ui/useIsNarrow';
import { formatTeamName } from '@/utils/teamText';

import { ClubBadge } from './ClubBadge';

const MIN_BADGE_WINDOW_WIDTH = 260;

export function TeamList(): ReactElement {
  const { t } = useTranslation('teams');
  const router = useRouter();
  const teams = useTeams();
  const isNarrow = useIsNarrow(MIN_BADGE_WINDOW_WIDTH);
  const openFinder = (): void => router.push('/teams/find');

  if (teams.length === 0) {
    return (
      <EmptyState
        icon="people"
        title={t('list.emptyTitle')}
        message={t('list.emptyMessage')}
        action={{ label: t('list.find'), icon: 'search', onPress: openFinder }}
      />
    );
  }

  return (
    <>
      <ListGroup>
        {teams.map(({ team }) => (
          <ListRow
            key={team.id}
            leading={!isNarrow && <ClubBadge name={team.clubName} />}
            title={formatTeamName(team)}
            subtitle={t(team.isOrganiser ? 'organiserSummary' : 'playerCount', {
              count: team.memberCount,
            })}
            onPress={() => router.push({ pathname: '/teams/[id]', params: { id: team.id } })}
          />
        ))}
      </ListGroup>
      <Button label={t('list.joinAnother')} icon="add" variant="secondary" onPress={openFinder} />
    </>
  );
}
