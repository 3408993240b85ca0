import type { Reason } from '@/types/records';

import type { Placement } from './placeSessions';
import { createPlanningReason } from './reasons';
import type { PlanningWeek } from './types';

/** Returns the short phrase that says why a session is on its day. */
export function explainPlacement({ type, day, decision }: Placement, week: PlanningWeek): Reason {
  const { daysSinceMatch, daysToMatch } = day;
  if (decision?.movedTo === day.date) return createPlanningReason('planning.chosenDay');
  // A game can move next to, or onto, a session that is already done or missed.
  if (day.matches.length > 0) return createPlanningReason('planning.gameDay');
  if (daysSinceMatch === 1) return createPlanningReason('planning.dayAfterGame');
  if (type === 'recovery' && daysSinceMatch === 2) {
    return createPlanningReason('planning.recoveryAfterGame');
  }
  if (daysToMatch === 1) return createPlanningReason('planning.dayBeforeGame');
  if (type === 'power' && daysToMatch <= 3) {
    return createPlanningReason('planning.powerBeforeGame', { dayCount: daysToMatch });
  }
  if (day.isInBreak) return createPlanningReason('planning.seasonBreak');

  const hasMatch = week.days.some(({ matches }) => matches.length > 0);
  if (daysSinceMatch > 3 && !hasMatch) return createPlanningReason('planning.weekWithoutGame');
  if (daysSinceMatch <= 3 || daysSinceMatch <= daysToMatch) {
    return createPlanningReason('planning.daysAfterGame', { dayCount: daysSinceMatch });
  }
  return createPlanningReason('planning.strengthBeforeGame', { dayCount: daysToMatch });
}
