import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import { useServices } from '@/services/ServicesContext';
import type { Team } from '@/types/records';

interface ShareCode {
  shareCode(): void;
  /** True once the system's share sheet has failed to open. */
  hasFailed: boolean;
}

/** Shares a message with `code` and its link through the system's share sheet. */
export function useShareCode(team: Team, kind: 'invite' | 'organiser', code: string): ShareCode {
  const { t } = useTranslation('teams');
  const { apiUrl } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  const message = t(`share.${kind}.message`, {
    club: team.clubName,
    team: team.name,
    code,
    url: `${apiUrl}/join/${code}`,
  });
  return {
    shareCode: () => void Share.share({ message }).catch(() => setHasFailed(true)),
    hasFailed,
  };
}
