import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useClaimTeam } from '@/hooks/useTeamActions';
import { useTeamErrorMessage } from '@/hooks/useTeamErrorMessage';
import { showToast } from '@/store/toastStore';
import type { Team } from '@/types/records';

/** Offers a team without an organiser to one of its members. */
export function ClaimTeamNotice({ team }: { team: Team }): ReactElement {
  const { t } = useTranslation('teams');
  const getErrorMessage = useTeamErrorMessage();
  const claimTeam = useClaimTeam(team.id);

  // Either outcome can give the team an organiser and so remove this notice, hence the toasts.
  function submitClaim(): void {
    claimTeam.mutateAsync().then(
      () => showToast({ message: t('team.claimed') }),
      (error: unknown) => showToast({ message: getErrorMessage(error) }),
    );
  }

  return (
    <Notice
      tone="warning"
      icon="clipboard"
      title={t('team.claimTitle', { team: team.name })}
      message={t('team.claimMessage')}
      action={{ label: t('team.claim'), onPress: submitClaim }}
    />
  );
}
