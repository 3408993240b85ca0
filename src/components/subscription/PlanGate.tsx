import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, type ReactNode } from 'react';

import { AwaitingApproval } from '@/components/account/AwaitingApproval';
import { usePlanAccess } from '@/hooks/subscription/usePlanAccess';

import { Paywall } from './Paywall';

/** Wraps a whole screen, and replaces it while the player lacks a parent's approval or a subscription. */
export function PlanGate({ children }: { children: ReactNode }): ReactNode {
  const access = usePlanAccess();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const navigation = isTab ? undefined : 'close';
  if (access === 'awaitingApproval') return <AwaitingApproval navigation={navigation} />;
  if (access === 'unpaid') return <Paywall navigation={navigation} />;
  return children;
}
