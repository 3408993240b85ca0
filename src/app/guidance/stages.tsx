import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GuidanceCountryField } from '@/components/safety/guidance/GuidanceCountryField';
import { StageGuide } from '@/components/safety/guidance/StageGuide';
import { SafetyScreen } from '@/components/safety/SafetyScreen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export default function StagesGuidanceRoute(): ReactElement {
  const { t } = useTranslation('safety');
  return (
    <SafetyScreen>
      <ScreenHeader
        navigation="back"
        fallbackHref="/guidance"
        label={t('guidance.label')}
        title={t('guidance.stages.title')}
        description={t('guidance.stages.description')}
      />
      <GuidanceCountryField label={t('guidance.stages.country')} />
      <StageGuide />
    </SafetyScreen>
  );
}
