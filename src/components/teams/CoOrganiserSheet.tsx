import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useIssueOrganiserCode } from '@/hooks/teams/useTeamActions';
import type { Team } from '@/types/records';

import { ShareCodeCard } from './ShareCodeCard';
import { TeamErrorNotice } from './TeamErrorNotice';

interface CoOrganiserSheetProps {
  team: Team;
  onClose: () => void;
}

export function CoOrganiserSheet({ team, onClose }: CoOrganiserSheetProps): ReactElement {
  const { t } = useTranslation('teams');
  const issueCode = useIssueOrganiserCode(team.id);

  return (
    <Sheet visible title={t('team.addOrganiser')} onClose={onClose}>
      <Text tone="muted" className="px-1">
        {t('team.addOrganiserMessage')}
      </Text>
      <TeamErrorNotice error={issueCode.error} />
      {issueCode.data ? (
        <ShareCodeCard team={team} organiserCode={issueCode.data.code} />
      ) : (
        <Button
          label={t('team.addOrganiserConfirm')}
          icon="key"
          isLoading={issueCode.isPending}
          onPress={() => issueCode.mutate()}
        />
      )}
    </Sheet>
  );
}
