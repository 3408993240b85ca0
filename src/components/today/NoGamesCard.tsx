import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { TextButton } from '@/components/ui/TextButton';
import { useMatches } from '@/hooks/useMatches';
import { useTeams } from '@/hooks/useTeams';

export function NoGamesCard(): ReactElement {
  const { t } = useTranslation('today');
  const router = useRouter();
  const hasPlayed = useMatches().length > 0;
  const hasTeam = useTeams().length > 0;

  return (
    <EmptyState
      icon="american-football"
      title={t(hasPlayed ? 'noGames.titleAfterLast' : 'noGames.title')}
      message={t('noGames.message')}
      action={{
        label: t('noGames.add'),
        icon: 'add',
        variant: 'secondary',
        onPress: () => router.push('/fixtures/new'),
      }}
    >
      {!hasTeam && (
        <TextButton
          label={t('noGames.findTeam')}
          className="-my-1"
          onPress={() => router.push('/teams/find')}
        />
      )}
    </EmptyState>
  );
}
