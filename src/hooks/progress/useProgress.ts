import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { shallow, useShallow } from 'zustand/shallow';

import { buildProgress, type Progress, type ProgressInput } from '@/domain/progress/buildProgress';
import { selectProgressInput } from '@/store/player/progressSelectors';

import { useDateOfBirth, usePlayerAge } from '@/hooks/account/useAccount';
import { useOlderMonths } from '@/hooks/store/useOlderMonths';
import { usePlayerSelector } from '@/hooks/store/usePlayerSelector';
import { useSafetyStatus } from '@/hooks/safety/useSafetyStatus';
import { useToday } from '@/hooks/time/useToday';

/** Returns null while the older months load. Out of focus, it keeps its last result. */
export function useProgress(): Progress | null {
  useOlderMonths('sessions');
  useOlderMonths('sets');
  useOlderMonths('checkIns');
  useOlderMonths('weekSummaries');
  const today = useToday();
  const age = usePlayerAge();
  const dateOfBirth = useDateOfBirth();
  const { pauses } = useSafetyStatus();
  // The tab stays mounted during a session, and must not render its charts for each logged set.
  const isFocused = useIsFocused();
  const input = usePlayerSelector(
    useShallow((store) =>
      isFocused ? selectProgressInput(store, { today, age, dateOfBirth, pauses }) : null,
    ),
  );

  const [built, setBuilt] = useState<{ input: ProgressInput; progress: Progress }>();
  if (input && !shallow(input, built?.input)) {
    setBuilt({ input, progress: buildProgress(input) });
  }
  return built?.progress ?? null;
}
