import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/ui/ScreenHeader';

import { EmergencyLink } from './EmergencyLink';
import { HeadInjuryPrompt } from './headInjury/HeadInjuryPrompt';

/** The top of the Safety tab while no head-injury case is active. */
export function SafetyOverview(): ReactElement {
  const { t } = useTranslation('safety');
  return (
    <>
      <ScreenHeader label={t('tab.label')} title={t('tab.title')} />
      <HeadInjuryPrompt />
      <EmergencyLink />
    </>
  );
}
