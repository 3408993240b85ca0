import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TeamList } from '@/components/teams/TeamList';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionLabel } from '@/components/ui/SectionLabel';

export default function TeamsRoute(): ReactElement {
  const { t } = useTranslation('teams');
  const router = useRouter();
  return (
    <Screen>
      <ScreenHeader
        navigation="back"
        fallbackHref="/fixtures"
        label={t('list.label')}
        title={t('list.title')}
        description={t('list.description')}
      />
      <TeamList />
      <SectionLabel>{t('list.training')}</SectionLabel>
      <ListGroup>
        <ListRow
          icon="lock-closed"
          tone="club"
          title={t('list.clubWeek')}
          subtitle={t('list.clubWeekHint')}
          onPress={() => router.push('/settings/season')}
        />
      </ListGroup>
    </Screen>
  );
}
