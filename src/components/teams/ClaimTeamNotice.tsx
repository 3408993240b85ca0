import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useClaimTeam } from '@/hooks/teams/useTeamActions';
import { useTeamErrorMessage } from '@/hooks/teams/useTeamErrorMessage';
import type { Team } from '@/types/records';

/** Offers a team without an organiser to one of its members. Renders nothing for any other team. */
export function ClaimTeamNotice({ team }: { team: Team }): ReactElement | null {
  const { t } = useTranslation('teams');
  const getErrorMessage = useTeamErrorMessage();
  const claimTeam = useClaimTeam(team.id);

  if (team.hasOrganiser) return null;

  return (
    <Notice
      tone="warning"
      icon="clipboard"
      title={t('team.claimTitle', { team: team.name })}
      message={claimTeam.error ? getErrorMessage(claimTeam.error) : t('team.claimMessage')}
      action={{
        label: t(claimTeam.isPending ? 'team.claiming' : 'team.claim'),
        onPress: () => claimTeam.mutate(),
      }}
    />
  );
}
