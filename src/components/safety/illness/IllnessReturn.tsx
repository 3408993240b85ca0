import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { Instant } from '@/types/records';
import { splitInstant } from '@/utils/splitInstant';

import { AdviceCard } from '../AdviceCard';
import { BulletList } from '../BulletList';

const RETURN_ADVICE = ['easy', 'fluids', 'stop'] as const;

/** `resumesAt` is null once the pause is over. */
export function IllnessReturn({ resumesAt }: { resumesAt: Instant | null }): ReactElement {
  const { t } = useTranslation('safety');
  return (
    <>
      {resumesAt ? (
        <Notice
          tone="warning"
          icon="time"
          message={t('illness.pauseEnds', splitInstant(resumesAt))}
        />
      ) : (
        <Notice tone="success" message={t('illness.ended.message')} />
      )}
      <AdviceCard label={t('illness.return.label')} title={t('illness.return.title')}>
        <BulletList items={RETURN_ADVICE.map((id) => t(`illness.return.${id}`))} />
      </AdviceCard>
    </>
  );
}
