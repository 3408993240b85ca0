import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SupportLines } from '@/components/safety/guidance/SupportLines';
import { ActiveCase } from '@/components/safety/headInjury/ActiveCase';
import { CaseList } from '@/components/safety/headInjury/CaseList';
import { OpenReports } from '@/components/safety/OpenReports';
import { ReportTiles } from '@/components/safety/ReportTiles';
import { SafetyOverview } from '@/components/safety/SafetyOverview';
import { SafetyScreen } from '@/components/safety/SafetyScreen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useHeadInjury } from '@/hooks/safety/useHeadInjury';

export default function SafetyRoute(): ReactElement {
  const { t } = useTranslation('safety');
  const { cases, currentCase } = useHeadInjury();
  return (
    <SafetyScreen>
      {currentCase ? <ActiveCase injuryCase={currentCase} /> : <SafetyOverview />}
      <OpenReports />
      <ReportTiles />
      <SectionLabel>{t('support.label')}</SectionLabel>
      <SupportLines />
      <CaseList cases={cases.filter((injuryCase) => injuryCase !== currentCase)} />
    </SafetyScreen>
  );
}
