import type { ReactElement } from 'react';

import { AwaitingApproval } from '@/components/account/AwaitingApproval';
import { Paywall } from '@/components/subscription/Paywall';
import { useGoBack } from '@/hooks/ui/useGoBack';
import { usePlanAccess } from '@/hooks/subscription/usePlanAccess';

export default function PaywallRoute(): ReactElement {
  const goBack = useGoBack();
  // A young player is not asked to pay before a parent has approved.
  if (usePlanAccess() === 'awaitingApproval') return <AwaitingApproval navigation="close" />;
  return <Paywall navigation="close" onSubscribed={goBack} />;
}
