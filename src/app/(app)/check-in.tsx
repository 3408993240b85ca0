import { useState, type ReactElement } from 'react';

import { AwaitingApproval } from '@/components/account/AwaitingApproval';
import { CheckInForm } from '@/components/checkIn/CheckInForm';
import { CheckInResult } from '@/components/checkIn/CheckInResult';
import { usePlanAccess } from '@/hooks/subscription/usePlanAccess';
import { useTodayCheckIn } from '@/hooks/checkIn/useTodayCheckIn';

export default function CheckInRoute(): ReactElement {
  const access = usePlanAccess();
  const checkIn = useTodayCheckIn();
  const [isRedoing, setIsRedoing] = useState(false);

  if (access === 'awaitingApproval') return <AwaitingApproval navigation="close" />;
  if (checkIn && !isRedoing)
    return <CheckInResult checkIn={checkIn} onRedo={() => setIsRedoing(true)} />;
  return <CheckInForm previous={checkIn} onSaved={() => setIsRedoing(false)} />;
}
