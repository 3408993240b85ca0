import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { useAccount } from '@/hooks/useAccount';
import { usePlanAccess } from '@/hooks/usePlanAccess';

/** Stands in for today's session while the plan is closed to the player. */
export function PlanGateCard(): ReactElement | null {
  const { t } = useTranslation(['subscription', 'account']);
  const router = useRouter();
  const access = usePlanAccess();
  const { approval } = useAccount();

  if (access === 'awaitingApproval') {
    return (
      <EmptyState
        icon="hourglass"
        tone="warning"
        title={t(`account:approval.${approval}.title`)}
        message={t(`account:approval.${approval}.message`)}
        action={{
          label: t('account:approval.open'),
          variant: 'secondary',
          onPress: () => router.push('/settings/approval'),
        }}
      />
    );
  }
  if (access === 'unpaid') {
    return (
      <EmptyState
        icon="lock-closed"
        title={t('gate.title')}
        message={t('gate.message')}
        action={{ label: t('gate.action'), onPress: () => router.push('/paywall') }}
      />
    );
  }
  return null;
}
