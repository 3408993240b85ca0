import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteAccountButton } from '@/components/settings/DeleteAccountButton';
import { SettingsHeader } from '@/components/settings/SettingsHeader';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { TextButton } from '@/components/ui/TextButton';

export default function DeleteAccountRoute(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'deleteAccount' });
  const router = useRouter();
  return (
    <Screen footer={<DeleteAccountButton />}>
      <SettingsHeader title={t('title')} description={t('description')} />
      <SectionLabel>{t('deleted')}</SectionLabel>
      <ListGroup>
        <ListRow icon="person" title={t('details')} />
        <ListRow icon="barbell" title={t('training')} />
        <ListRow icon="medkit" title={t('health')} />
      </ListGroup>
      <SectionLabel>{t('kept')}</SectionLabel>
      <ListGroup>
        <ListRow icon="people" tone="club" title={t('fixtures')} subtitle={t('fixturesDetail')} />
      </ListGroup>
      <Notice tone="warning" message={t('subscription')} />
      <TextButton
        label={t('exportFirst')}
        icon="download"
        onPress={() => router.push('/settings/export')}
      />
    </Screen>
  );
}
