import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

import { HeadInjuryPrompt } from './headInjury/HeadInjuryPrompt';

/** The top of the Safety tab while no head-injury case is active. */
export function SafetyOverview(): ReactElement {
  const { t } = useTranslation('safety');
  const router = useRouter();
  return (
    <>
      <ScreenHeader label={t('tab.label')} title={t('tab.title')} />
      <HeadInjuryPrompt />
      <ListGroup>
        <ListRow
          icon="call"
          tone="danger"
          title={t('tab.emergency')}
          subtitle={t('tab.emergencyDetail')}
          onPress={() => router.push('/guidance')}
        />
      </ListGroup>
    </>
  );
}
