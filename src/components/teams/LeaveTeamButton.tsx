import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { TextButton } from '@/components/ui/TextButton';
import { useGoBack } from '@/hooks/ui/useGoBack';
import { useLeaveTeam } from '@/hooks/teams/useTeamActions';
import { showToast } from '@/store/toastStore';
import type { Team } from '@/types/records';

import { TeamErrorNotice } from './TeamErrorNotice';

export function LeaveTeamButton({ team }: { team: Team }): ReactElement {
  const { t } = useTranslation('teams');
  const goBack = useGoBack('/teams');
  const [isConfirming, setIsConfirming] = useState(false);
  const leaveTeam = useLeaveTeam(team.id, () => {
    setIsConfirming(false);
    showToast({ message: t('team.left', { team: team.name }) });
    goBack();
  });

  return (
    <>
      <TextButton
        label={t('team.leave')}
        icon="exit-outline"
        tone="danger"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        isDestructive
        title={t('team.leaveTitle', { team: team.name })}
        message={t(team.isOrganiser ? 'team.leaveMessageOrganiser' : 'team.leaveMessage')}
        confirmLabel={t('team.leaveConfirm')}
        isLoading={leaveTeam.isPending}
        onConfirm={() => leaveTeam.mutate()}
        onCancel={() => setIsConfirming(false)}
      >
        <TeamErrorNotice error={leaveTeam.error} />
      </ConfirmSheet>
    </>
  );
}
