import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BodyMap } from '@/components/bodyMap/BodyMap';
import { isRedFlag } from '@/domain/safety/redFlags';
import type { PainReport } from '@/types/records';
import { splitInstant } from '@/utils/splitInstant';

import { AdviceCard } from '../AdviceCard';
import { BulletList } from '../BulletList';

export function PainDetails({ report }: { report: PainReport }): ReactElement {
  const { t } = useTranslation('safety');
  const redFlagTexts = report.redFlags.filter(isRedFlag).map((id) => t(`redFlags.${id}`));
  return (
    <AdviceCard
      label={t('pain.reported', splitInstant(report.reportedAt))}
      title={t('pain.rowTitle', { area: t(`areas.${report.area}`), score: report.score })}
    >
      {redFlagTexts.length > 0 && <BulletList tone="danger" items={redFlagTexts} />}
      <BodyMap tone="danger" height={170} highlightedAreas={[report.area]} />
    </AdviceCard>
  );
}
