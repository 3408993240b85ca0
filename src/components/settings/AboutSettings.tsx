import Constants from 'expo-constants';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';

export function AboutSettings(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const router = useRouter();
  return (
    <>
      <SectionLabel>{t('version', { version: Constants.expoConfig?.version ?? '' })}</SectionLabel>
      <ListGroup>
        <ListRow
          icon="book"
          title={t('rows.rules')}
          subtitle={t('rows.rulesDetail')}
          onPress={() => router.push('/rules')}
        />
        <ListRow
          icon="medkit"
          title={t('rows.guidance')}
          onPress={() => router.push('/guidance')}
        />
      </ListGroup>
      <Text variant="caption" tone="muted" className="px-1">
        {t('common:disclaimer')}
      </Text>
    </>
  );
}
