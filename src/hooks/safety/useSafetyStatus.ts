import { useMemo } from 'react';

import { getSafetyStatus } from '@/domain/safety/getSafetyStatus';
import type { SafetyStatus } from '@/domain/safety/types';

import { useAccount } from '@/hooks/account/useAccount';
import { useClockValue } from '@/hooks/time/useClockValue';
import { useRecords } from '@/hooks/store/useRecords';

const REFRESH_INTERVAL_MS = 30_000;

/** Returns what the plan must obey. The result keeps its identity until its content changes. */
export function useSafetyStatus(): SafetyStatus {
  const { dateOfBirth } = useAccount();
  const headInjuryEvents = useRecords('headInjuryEvents');
  const painReports = useRecords('painReports');
  const illnessReports = useRecords('illnessReports');
  // The status depends on the clock. As a string it compares by value, so a tick that changes
  // nothing neither re-renders the caller nor replans the week.
  const statusJson = useClockValue(
    (now) =>
      JSON.stringify(
        getSafetyStatus({ headInjuryEvents, painReports, illnessReports, dateOfBirth, now }),
      ),
    REFRESH_INTERVAL_MS,
  );
  return useMemo(() => JSON.parse(statusJson) as SafetyStatus, [statusJson]);
}
