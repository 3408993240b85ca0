import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';

/** Opens the emergency signs and numbers. */
export function EmergencyLink(): ReactElement {
  const { t } = useTranslation('safety');
  const router = useRouter();

  return (
    <ListGroup>
      {' '}
      <ListRow
        icon="call"
        tone="danger"
        title={t('tab.emergency')}
        subtitle={t('tab.emergencyDetail')}
        onPress={() => router.push('/guidance')}
      />{' '}
    </ListGroup>
  );
}
