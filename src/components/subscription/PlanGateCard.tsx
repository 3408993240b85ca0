import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DayCard } from '@/components/today/DayCard';
import { Button } from '@/components/ui/Button';
import { useAccount } from '@/hooks/account/useAccount';
import { usePlanAccess } from '@/hooks/subscription/usePlanAccess';

import { SubscribeCard } from './SubscribeCard';

/** Stands in for today's session while the plan is closed to the player. */
export function PlanGateCard(): ReactElement | null {
  const { t } = useTranslation('account', { keyPrefix: 'approval' });
  const router = useRouter();
  const access = usePlanAccess();
  const { approval } = useAccount();

  if (access === 'open') return null;
  if (access === 'unpaid') return <SubscribeCard />;
  return (
    <DayCard
      icon="hourglass"
      tone="warning"
      label={t('label')}
      title={t(`${approval}.title`)}
      message={t(`${approval}.message`)}
    >
      <Button
        label={t(approval === 'pending' ? 'open' : 'send')}
        variant={approval === 'pending' ? 'secondary' : 'primary'}
        onPress={() => router.push('/settings/approval')}
      />
    </DayCard>
  );
}
