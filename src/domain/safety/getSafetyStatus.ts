import type { CalendarDate, HeadInjuryEvent, IllnessReport, PainReport } from '@/types/records';

import { deriveCases, getActiveCases } from './headInjury/deriveCases';
import {
  getOpenIllnessReports,
  getPauseEnd,
  isHeadCold,
  isIllnessAwaitingAssessment,
} from './illness';
import { compareInstants } from './instants';
import { getPainRestrictions, isPainAwaitingAssessment } from './pain';
import { listPauses } from './pauses';
import { createSafetyReason } from './reasons';
import type { SafetyStatus, TrainingLock } from './types';

export interface SafetyInput {
  headInjuryEvents: HeadInjuryEvent[];
  painReports: PainReport[];
  illnessReports: IllnessReport[];
  dateOfBirth: CalendarDate | null;
  now: Date;
}

function getIllnessLock(openReports: IllnessReport[]): TrainingLock | null {
  const pauseEnds = openReports.filter((report) => !isHeadCold(report)).map(getPauseEnd);
  if (pauseEnds.length === 0) return null;
  if (pauseEnds.includes(null)) {
    return { kind: 'illness', reason: createSafetyReason('safety.illnessPause'), until: null };
  }
  const latestEnd = pauseEnds
    .filter((pauseEnd) => pauseEnd !== null)
    .sort(compareInstants)
    .pop();
  const reason = createSafetyReason('safety.illnessRecovery');
  return { kind: 'illness', reason, until: latestEnd ?? null };
}

/** The order of the checks is the precedence: head injury, emergency, illness. */
function getLock(
  hasActiveCase: boolean,
  painReports: PainReport[],
  openIllnessReports: IllnessReport[],
): TrainingLock | null {
  if (hasActiveCase) {
    return { kind: 'headInjury', reason: createSafetyReason('safety.headInjuryLock'), until: null };
  }
  if (
    painReports.some(isPainAwaitingAssessment) ||
    openIllnessReports.some(isIllnessAwaitingAssessment)
  ) {
    return { kind: 'emergency', reason: createSafetyReason('safety.emergencyPause'), until: null };
  }
  return getIllnessLock(openIllnessReports);
}

/** Derives everything that the plan must obey from the player's safety records. */
export function getSafetyStatus(input: SafetyInput): SafetyStatus {
  const cases = deriveCases(input.headInjuryEvents, input.dateOfBirth, input.now);
  const openIllnessReports = getOpenIllnessReports(input.illnessReports, input.now);
  const lock = getLock(getActiveCases(cases).length > 0, input.painReports, openIllnessReports);
  const offersRecovery = lock === null && openIllnessReports.some(isHeadCold);

  return {
    lock,
    painRestrictions: getPainRestrictions(input.painReports),
    recoveryOffer: offersRecovery ? createSafetyReason('safety.headCold') : null,
    returnDates: cases.flatMap(({ closure }) => (closure ? [closure.date] : [])).sort(),
    pauses: listPauses(cases, input.painReports, input.illnessReports),
  };
}
