import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useReplaceInviteCode } from '@/hooks/teams/useTeamActions';
import { showToast } from '@/store/toastStore';
import type { Team } from '@/types/records';

import { TeamErrorNotice } from './TeamErrorNotice';

interface ReplaceCodeSheetProps {
  team: Team;
  onClose: () => void;
}

export function ReplaceCodeSheet({ team, onClose }: ReplaceCodeSheetProps): ReactElement {
  const { t } = useTranslation('teams');
  const replaceCode = useReplaceInviteCode(team.id);

  function handleReplaced(): void {
    showToast({ message: t('team.codeReplaced') });
    onClose();
  }

  return (
    <ConfirmSheet
      visible
      title={t('team.replaceCode')}
      message={t('team.replaceCodeMessage')}
      confirmLabel={t('team.replaceCodeConfirm')}
      isLoading={replaceCode.isPending}
      onConfirm={() => replaceCode.mutate(undefined, { onSuccess: handleReplaced })}
      onCancel={onClose}
    >
      <TeamErrorNotice error={replaceCode.error} />
    </ConfirmSheet>
  );
}
