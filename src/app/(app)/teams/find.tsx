import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TeamFinder } from '@/components/teams/TeamFinder';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export default function FindTeamRoute(): ReactElement {
  const { t } = useTranslation('teams');
  const router = useRouter();
  const { code } = useLocalSearchParams<{ code?: string }>();
  return (
    <Screen>
      <ScreenHeader
        navigation="back"
        fallbackHref="/fixtures"
        title={t('finder.title')}
        description={t('finder.description')}
      />
      <TeamFinder code={code} onDone={() => router.dismissTo('/fixtures')} />
    </Screen>
  );
}
