import { deriveCases, findCurrentCase } from '@/domain/safety/headInjury/deriveCases';
import {
  draftAdvance,
  draftCheck,
  draftClosure,
  draftOpening,
  type EventDraft,
  toTimestamp,
} from '@/domain/safety/headInjury/eventDrafts';
import type { ClosureKind, HeadInjuryCase, Timestamp } from '@/domain/safety/headInjury/types';
import { useServices } from '@/services/ServicesContext';
import type { CalendarDate } from '@/types/records';
import { createId } from '@/utils/createId';

import { useAccount, usePlayerCountry } from '@/hooks/account/useAccount';
import { useNow } from '@/hooks/time/useNow';
import { useRecordActions, useRecords } from '@/hooks/store/useRecords';

interface HeadInjury {
  cases: HeadInjuryCase[];
  currentCase: HeadInjuryCase | null;
  /** The time of this render. */
  timestamp: Timestamp;
  openCase: (injuryDate: CalendarDate) => void;
  /** An empty `symptoms` records a clear check. */
  recordCheck: (symptoms: string[]) => void;
  advanceStage: () => void;
  closeCase: (injuryCase: HeadInjuryCase, kind: ClosureKind) => void;
}

/** Returns the player's cases and the actions that append events to them. */
export function useHeadInjury(): HeadInjury {
  const { clock } = useServices();
  const { dateOfBirth } = useAccount();
  const country = usePlayerCountry();
  const { saveRecord } = useRecordActions();
  const now = useNow(30_000);
  const cases = deriveCases(useRecords('headInjuryEvents'), dateOfBirth, now);

  function getTimestamp(): Timestamp {
    return toTimestamp(clock.now());
  }

  function saveDrafts(drafts: EventDraft[]): void {
    for (const draft of drafts) saveRecord('headInjuryEvents', { ...draft, id: createId() });
  }

  return {
    cases,
    currentCase: findCurrentCase(cases),
    timestamp: toTimestamp(now),
    openCase: (injuryDate) =>
      saveDrafts([draftOpening({ caseId: createId(), injuryDate, country }, getTimestamp())]),
    recordCheck: (symptoms) => saveDrafts(draftCheck(cases, symptoms, getTimestamp())),
    advanceStage: () => saveDrafts(draftAdvance(cases, getTimestamp())),
    closeCase: (injuryCase, kind) => saveDrafts(draftClosure(injuryCase, kind, getTimestamp())),
  };
}
