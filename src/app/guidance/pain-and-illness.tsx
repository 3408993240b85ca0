import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GuidanceCountryField } from '@/components/safety/guidance/GuidanceCountryField';
import { PainAndIllnessGuide } from '@/components/safety/guidance/PainAndIllnessGuide';
import { SafetyScreen } from '@/components/safety/SafetyScreen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export default function PainAndIllnessGuidanceRoute(): ReactElement {
  const { t } = useTranslation('safety');
  return (
    <SafetyScreen>
      <ScreenHeader
        navigation="back"
        fallbackHref="/guidance"
        label={t('guidance.label')}
        title={t('guidance.painAndIllness.title')}
      />
      <PainAndIllnessGuide />
      <GuidanceCountryField />
    </SafetyScreen>
  );
}
