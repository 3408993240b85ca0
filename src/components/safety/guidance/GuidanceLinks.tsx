import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';

export function GuidanceLinks(): ReactElement {
  const { t } = useTranslation('safety');
  const router = useRouter();
  return (
    <>
      <SectionLabel>{t('guidance.more')}</SectionLabel>
      <ListGroup>
        <ListRow
          icon="footsteps"
          title={t('guidance.stages.title')}
          subtitle={t('guidance.stages.detail')}
          onPress={() => router.push('/guidance/stages')}
        />
        <ListRow
          icon="bandage"
          title={t('guidance.painAndIllness.title')}
          subtitle={t('guidance.painAndIllness.detail')}
          onPress={() => router.push('/guidance/pain-and-illness')}
        />
        <ListRow
          icon="heart"
          title={t('support.title')}
          subtitle={t('support.label')}
          onPress={() => router.push('/guidance/support')}
        />
      </ListGroup>
    </>
  );
}
