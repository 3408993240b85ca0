import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AdviceCard } from '@/components/safety/AdviceCard';
import { EmergencyCallButtons } from '@/components/safety/guidance/EmergencyCallButtons';
import { GuidanceCountryField } from '@/components/safety/guidance/GuidanceCountryField';
import { SupportLines } from '@/components/safety/guidance/SupportLines';
import { SafetyScreen } from '@/components/safety/SafetyScreen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';

export default function SupportLinesRoute(): ReactElement {
  const { t } = useTranslation('safety');
  return (
    <SafetyScreen>
      <ScreenHeader
        navigation="back"
        label={t('support.label')}
        title={t('support.title')}
        description={t('support.description')}
      />
      <SupportLines />
      <AdviceCard label={t('support.dangerLabel')}>
        <Text>{t('support.danger')}</Text>
        <EmergencyCallButtons />
      </AdviceCard>
      <GuidanceCountryField />
    </SafetyScreen>
  );
}
