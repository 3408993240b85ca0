import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';

export function CaseActions({ caseId }: { caseId: string }): ReactElement {
  const { t } = useTranslation('safety');
  const router = useRouter();
  return (
    <ListGroup>
      <ListRow
        icon="document-text"
        title={t('headInjury.tools.summary')}
        subtitle={t('headInjury.tools.summaryDetail')}
        onPress={() => router.push({ pathname: '/head-injury/[id]', params: { id: caseId } })}
      />
      <ListRow
        icon="medkit"
        title={t('headInjury.tools.ruledOut')}
        subtitle={t('headInjury.tools.ruledOutDetail')}
        onPress={() => router.push('/head-injury/ruled-out')}
      />
      <ListRow
        icon="add-circle"
        title={t('headInjury.tools.anotherInjury')}
        subtitle={t('headInjury.tools.anotherInjuryDetail')}
        onPress={() => router.push('/head-injury/report')}
      />
    </ListGroup>
  );
}
