import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { HeadInjuryCase } from '@/domain/safety/headInjury/types';
import { formatDate } from '@/utils/formatDate';
import { describeCaseStatus } from '@/utils/headInjurySummary';

/** Lists `cases` newest first, and renders nothing without any. */
export function CaseList({ cases }: { cases: HeadInjuryCase[] }): ReactElement | null {
  const { t } = useTranslation('safety');
  const router = useRouter();
  if (cases.length === 0) return null;

  return (
    <>
      <SectionLabel>{t('tab.pastCases')}</SectionLabel>
      <ListGroup>
        {[...cases].reverse().map((injuryCase) => (
          <ListRow
            key={injuryCase.id}
            icon="document-text"
            title={formatDate(injuryCase.injuryDate, 'fullDate')}
            subtitle={describeCaseStatus(injuryCase)}
            onPress={() =>
              router.push({ pathname: '/head-injury/[id]', params: { id: injuryCase.id } })
            }
          />
        ))}
      </ListGroup>
    </>
  );
}
