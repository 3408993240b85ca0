import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmergencySignsCard } from '@/components/safety/guidance/EmergencySignsCard';
import { FirstDayCard } from '@/components/safety/guidance/FirstDayCard';
import { GuidanceCountryField } from '@/components/safety/guidance/GuidanceCountryField';
import { GuidanceLinks } from '@/components/safety/guidance/GuidanceLinks';
import { UrgentCareCards } from '@/components/safety/guidance/UrgentCareCards';
import { SafetyScreen } from '@/components/safety/SafetyScreen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { TextButton } from '@/components/ui/TextButton';

export default function HeadInjuryGuidanceRoute(): ReactElement {
  const { t } = useTranslation('safety');
  const router = useRouter();
  return (
    <SafetyScreen>
      <ScreenHeader
        navigation="back"
        label={t('guidance.label')}
        title={t('guidance.headInjury.title')}
        description={t('guidance.headInjury.description')}
      />
      <TextButton
        label={t('guidance.notHead')}
        icon="bandage"
        className="-my-3 self-start px-1"
        onPress={() => router.push('/guidance/pain-and-illness')}
      />
      <EmergencySignsCard />
      <GuidanceCountryField />
      <UrgentCareCards />
      <SectionLabel>{t('guidance.firstDay.step')}</SectionLabel>
      <FirstDayCard />
      <GuidanceLinks />
    </SafetyScreen>
  );
}
