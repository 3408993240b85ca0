import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsHeader } from '@/components/settings/SettingsHeader';
import { SubscriptionCard } from '@/components/subscription/SubscriptionCard';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';

export default function SubscriptionRoute(): ReactElement {
  const { t } = useTranslation('subscription');
  return (
    <Screen>
      <SettingsHeader title={t('status.title')} />
      <SubscriptionCard />
      <Notice icon="medkit" message={t('paywall.freeNote')} />
    </Screen>
  );
}
