import type { ReactElement } from 'react';

import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { useCheckInFlow } from '@/hooks/checkIn/useCheckInFlow';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import type { CheckIn } from '@/types/records';

import { JumpStep } from './JumpStep';
import { RatingsStep } from './RatingsStep';

interface CheckInFormProps {
  /** Today's check-in, when it is being redone. */
  previous: CheckIn | null;
  onSaved: () => void;
}

export function CheckInForm({ previous, onSaved }: CheckInFormProps): ReactElement {
  const flow = useCheckInFlow(previous);
  const guard = useDiscardGuard(flow.isDirty);

  function handleSubmit(): void {
    guard.allowLeaving();
    flow.saveCheckIn();
    onSaved();
  }

  return (
    <>
      {flow.step === 'jumps' ? (
        <JumpStep onFinish={flow.finishJumps} />
      ) : (
        <RatingsStep flow={flow} onSubmit={handleSubmit} />
      )}
      <DiscardSheet guard={guard} />
    </>
  );
}
