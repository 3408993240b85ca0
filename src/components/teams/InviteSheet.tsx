import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionLabel } from '@/components/ui/SectionLabel';
import { Sheet } from '@/components/ui/Sheet';
import type { Team } from '@/types/records';
import { formatTeamName } from '@/utils/teamText';

import { ShareCodeCard } from './ShareCodeCard';

interface InviteSheetProps {
  visible: boolean;
  teams: Team[];
  onClose: () => void;
}

export function InviteSheet({ visible, teams, onClose }: InviteSheetProps): ReactElement {
  const { t } = useTranslation('teams');
  return (
    <Sheet visible={visible} title={t('share.title')} onClose={onClose}>
      {teams.map((team) => (
        <Fragment key={team.id}>
          <SectionLabel>{formatTeamName(team)}</SectionLabel>
          <ShareCodeCard team={team} />
        </Fragment>
      ))}
    </Sheet>
  );
}
