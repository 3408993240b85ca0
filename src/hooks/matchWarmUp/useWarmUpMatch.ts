import { useState } from 'react';

import { findNextMatch, type KickoffOverrides } from '@/domain/planning/matches';
import type { Match } from '@/domain/planning/types';
import { findWarmUpMatchIndex } from '@/domain/programme/matchWarmUp';
import { useServices } from '@/services/ServicesContext';
import { KICKOFF_OVERRIDES_NAME } from '@/store/player/playerSelectors';
import type { TimeOfDay } from '@/types/records';

import { useLocalValue } from '@/hooks/store/useLocalValue';
import { useMatches } from '@/hooks/planning/useMatches';
import { useToday } from '@/hooks/time/useToday';

interface WarmUpMatch {
  /** Today's match, with the kickoff time that the player set on this phone, if any. */
  match: Match | undefined;
  nextMatch: Match | null;
  setKickoffTime: (matchId: string, time: TimeOfDay) => void;
}

export function useWarmUpMatch(): WarmUpMatch {
  const { clock } = useServices();
  const today = useToday();
  const matches = useMatches();
  const [overrides, setOverrides] = useLocalValue<KickoffOverrides>(KICKOFF_OVERRIDES_NAME);
  // Chosen as of opening, so that the screen does not jump to a later game at kickoff.
  const [openedAt] = useState(() => clock.now());

  const timesByMatchId = overrides?.date === today ? overrides.timesByMatchId : {};
  const todaysMatches = matches.filter((match) => match.date === today);

  return {
    match: todaysMatches[findWarmUpMatchIndex(todaysMatches, openedAt)],
    nextMatch: findNextMatch(matches, today),
    setKickoffTime: (matchId, time) =>
      setOverrides({ date: today, timesByMatchId: { ...timesByMatchId, [matchId]: time } }),
  };
}
