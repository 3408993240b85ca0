import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FigureTiles } from '@/components/ui/FigureTiles';
import type { SeasonTotals } from '@/domain/progress/buildProgress';

export function SeasonTotalTiles({ totals }: { totals: SeasonTotals }): ReactElement {
  const { t } = useTranslation('progress');
  const { sessionCount, adherencePercent, matchCount } = totals;
  const tiles = [
    { figure: String(sessionCount), label: t('totals.sessions', { count: sessionCount }) },
    {
      figure:
        adherencePercent === null ? t('totals.none') : t('percent', { amount: adherencePercent }),
      label: t('totals.adherence'),
    },
    { figure: String(matchCount), label: t('totals.matches', { count: matchCount }) },
  ];
  return <FigureTiles tiles={tiles} />;
}
