import {
  addDays,
  countDaysBetween,
  getLaterDate,
  toCalendarDate,
  toTimeOfDay,
} from '@/domain/calendar';
import type { CalendarDate, TimeOfDay } from '@/types/records';

import { addHours, isAfter } from '../instants';
import { FINAL_STAGE, getMinimumDate, type Stage, STAGES } from './timelines';
import { canAdvance, getStageEnd, hasClearCheck, hasSymptomsSince } from './transitions';
import type { HeadInjuryCase, Timestamp } from './types';

const REST_LIMIT_HOURS = 48;
/** The first day that lies 48 hours after an injury at any time of day 0. */
const REST_LIMIT_DAY = 3;
const PERSISTENT_SYMPTOMS_DAY = 28;
const REPEAT_INJURY_DAYS = 365;

export type StageProgress =
  | { stage: Stage; state: 'done' | 'current' }
  | { stage: Stage; state: 'upcoming'; earliestDate: CalendarDate };

type NextAction = 'check' | 'advance' | 'confirmClearance' | 'wait' | 'rest';

export type CaseAdvice = 'firstDay' | 'endRest' | 'persistentSymptoms' | 'repeatInjury';

/** Returns the days since the injury, which is day 0. */
export function getCaseDay(injuryCase: HeadInjuryCase, date: CalendarDate): number {
  return Math.max(0, countDaysBetween(injuryCase.injuryDate, date));
}

/** Returns all six stages. The earliest dates assume that every check from `today` on is clear. */
export function getStageProgress(injuryCase: HeadInjuryCase, today: CalendarDate): StageProgress[] {
  let availableDate = getLaterDate(today, toCalendarDate(new Date(getStageEnd(injuryCase))));
  return STAGES.map((stage) => {
    if (stage < injuryCase.stage) return { stage, state: 'done' };
    if (stage === injuryCase.stage) return { stage, state: 'current' };
    const earliestDate = getLaterDate(availableDate, getMinimumDate(stage, injuryCase));
    availableDate = addDays(earliestDate, 1);
    return { stage, state: 'upcoming', earliestDate };
  });
}

/** Returns when the next stage opens. `time` is null where its date, not the 24 hours, decides. */
export function getNextStageAvailability(
  injuryCase: HeadInjuryCase,
  today: CalendarDate,
): { stage: Stage; date: CalendarDate; time: TimeOfDay | null } | null {
  const nextStage = getStageProgress(injuryCase, today).find(
    (progress) => progress.state === 'upcoming',
  );
  if (!nextStage) return null;
  const stageEnd = new Date(getStageEnd(injuryCase));
  const time = toCalendarDate(stageEnd) === nextStage.earliestDate ? toTimeOfDay(stageEnd) : null;
  return { stage: nextStage.stage, date: nextStage.earliestDate, time };
}

export function getNextAction(injuryCase: HeadInjuryCase, timestamp: Timestamp): NextAction {
  if (hasSymptomsSince(injuryCase, timestamp.date)) return 'rest';
  if (!hasClearCheck(injuryCase, timestamp.date)) return 'check';
  if (injuryCase.stage === FINAL_STAGE) return 'confirmClearance';
  return canAdvance(injuryCase, timestamp) ? 'advance' : 'wait';
}

/** Two cases with one injury date are one injury, reported from two phones. */
function isRepeatInjury(injuryCase: HeadInjuryCase, cases: HeadInjuryCase[]): boolean {
  return cases.some((otherCase) => {
    const dayCount = Math.abs(countDaysBetween(otherCase.injuryDate, injuryCase.injuryDate));
    return dayCount > 0 && dayCount <= REPEAT_INJURY_DAYS && otherCase.closure?.kind !== 'ruledOut';
  });
}

/** Returns the advice that applies to `injuryCase` besides its stage's. */
export function getCaseAdvice(
  injuryCase: HeadInjuryCase,
  cases: HeadInjuryCase[],
  timestamp: Timestamp,
): CaseAdvice[] {
  const day = getCaseDay(injuryCase, timestamp.date);
  const isPastRestLimit =
    day >= REST_LIMIT_DAY ||
    !isAfter(addHours(injuryCase.openedAt, REST_LIMIT_HOURS), timestamp.recordedAt);

  const advice: CaseAdvice[] = [];
  if (day <= 1) advice.push('firstDay');
  if (injuryCase.stage === 1 && isPastRestLimit) advice.push('endRest');
  if (day >= PERSISTENT_SYMPTOMS_DAY) advice.push('persistentSymptoms');
  if (isRepeatInjury(injuryCase, cases)) advice.push('repeatInjury');
  return advice;
}
