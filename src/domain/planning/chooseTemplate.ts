import type { Reason, SessionTemplate } from '@/types/records';

import type { Placement } from './placeSessions';
import { createPlanningReason, SESSION_OVERRIDE_KEYS } from './reasons';
import type { PlanningWeek } from './types';

export type FullStrengthTemplate = 'strengthA' | 'strengthB';

interface TemplateChoice {
  template: SessionTemplate;
  reasons: Reason[];
}

export function isFullStrength(template: SessionTemplate): template is FullStrengthTemplate {
  return template === 'strengthA' || template === 'strengthB';
}

function chooseStrengthTemplate(
  { day, decision }: Placement,
  week: PlanningWeek,
  nextFullStrength: FullStrengthTemplate,
): TemplateChoice {
  if (week.kind === 'twoGame') {
    return { template: 'lightCombined', reasons: [createPlanningReason('planning.twoGameWeek')] };
  }
  if (day.daysToMatch === 2 && !decision?.overrides.includes(SESSION_OVERRIDE_KEYS.lightSession)) {
    return {
      template: 'lightCombined',
      reasons: [createPlanningReason('planning.lightBeforeGame')],
    };
  }
  if (day.isInBreak) {
    return { template: 'maintenance', reasons: [createPlanningReason('planning.break')] };
  }
  return { template: nextFullStrength, reasons: [] };
}

function choosePowerTemplate({ day, decision }: Placement, week: PlanningWeek): TemplateChoice {
  const isOverridden = decision?.overrides.includes(SESSION_OVERRIDE_KEYS.primer);
  if (isOverridden || (!day.clubNight && week.phase !== 'lastQuarter')) {
    return { template: 'power', reasons: [] };
  }
  const code = day.clubNight ? 'planning.primerOnClubNight' : 'planning.primerInLastQuarter';
  return { template: 'powerPrimer', reasons: [createPlanningReason(code)] };
}

/** Returns the form that a placed session takes on its day, with the reason for any change. */
export function chooseTemplate(
  placement: Placement,
  week: PlanningWeek,
  nextFullStrength: FullStrengthTemplate,
): TemplateChoice {
  if (placement.started) return { template: placement.started.template, reasons: [] };
  if (placement.decision?.useRecovery) {
    return { template: 'recovery', reasons: [createPlanningReason('planning.recoveryVersion')] };
  }
  if (placement.type === 'strength') {
    return chooseStrengthTemplate(placement, week, nextFullStrength);
  }
  if (placement.type === 'power') return choosePowerTemplate(placement, week);
  return { template: placement.type, reasons: [] };
}
