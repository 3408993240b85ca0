import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DayCard } from '@/components/today/DayCard';
import { Button } from '@/components/ui/Button';
import { useAccount } from '@/hooks/account/useAccount';
import { useOffers } from '@/hooks/subscription/useBilling';

/** Opens the paywall, and names the free trial while the store offers the player one. */
export function SubscribeCard(): ReactElement {
  const { t } = useTranslation('subscription');
  const router = useRouter();
  const { entitlement } = useAccount();
  const trialOffer = useOffers().data?.find(({ trialDays }) => trialDays > 0);

  return (
    <DayCard
      icon="lock-closed"
      tone="accent"
      label={t(entitlement ? 'paywall.expiredLabel' : 'paywall.label')}
      title={t('gate.title')}
      message={
        trialOffer ? t('gate.trialMessage', { days: trialOffer.trialDays }) : t('gate.message')
      }
    >
      <Button
        label={t(trialOffer ? 'gate.trialAction' : 'gate.action')}
        onPress={() => router.push('/paywall')}
      />
    </DayCard>
  );
}
