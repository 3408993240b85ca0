import type { ProtectedCategory, SessionTemplate } from '@/types/records';

import { YOUTH_AGE_LIMIT } from './ageLimits';
import { PHASE_DOSES } from './content/phases';
import { POSITION_PLANS } from './content/positions';
import {
  HAMSTRING_WORK,
  PROTECTED_CIRCUITS,
  SPEED_BLOCKS,
  type ProtectedWork,
} from './content/protectedWork';
import { TEMPLATES } from './content/templates';
import type { Prescription } from './content/types';
import { isEasedForMatch } from './matchProximity';
import type { SessionRequest } from './types';

const STRENGTH_TEMPLATES: SessionTemplate[] = ['strengthA', 'strengthB', 'maintenance'];

function selectHamstringWork(request: SessionRequest): ProtectedWork {
  const { template, phase, phaseWeekIndex, age } = request;
  const { protectedDose } = TEMPLATES[template];
  if (template === 'lightCombined') return HAMSTRING_WORK.assistedNordic;
  if (protectedDose === 'unloaded') return HAMSTRING_WORK.unloaded;
  if (protectedDose === 'light') return HAMSTRING_WORK.isometric;
  if (isEasedForMatch(request)) {
    return STRENGTH_TEMPLATES.includes(template)
      ? HAMSTRING_WORK.assistedNordic
      : HAMSTRING_WORK.isometric;
  }
  if (age < YOUTH_AGE_LIMIT) return HAMSTRING_WORK.youthNordic;
  const { nordicBuildUp, nordic } = PHASE_DOSES[phase];
  return { exerciseId: 'nordicCurl', ...(nordicBuildUp[phaseWeekIndex] ?? nordic) };
}

function selectScrumWork({ template, profile }: SessionRequest): ProtectedWork {
  const { protectedDose } = TEMPLATES[template];
  const { contactExerciseId } = POSITION_PLANS[profile.positionGroup];
  // The sled hold is a maximal push; its bodyweight version is the light dose.
  const isSledTooHard = protectedDose === 'light' && contactExerciseId === 'sledScrumHold';
  return {
    exerciseId: isSledTooHard ? 'bearHold' : contactExerciseId,
    ...PROTECTED_CIRCUITS[protectedDose].scrum,
  };
}

/** Returns the circuit of hamstring, neck, shoulder, trunk and scrum work, with calf work for 35+. */
export function selectProtectedCircuit(request: SessionRequest): Prescription[] {
  const circuit = PROTECTED_CIRCUITS[TEMPLATES[request.template].protectedDose];
  const prescribe = (
    protectedCategory: ProtectedCategory,
    work: ProtectedWork,
    slotId: string = protectedCategory,
  ): Prescription => ({
    ...work,
    slotId,
    protectedCategory,
    block: 'protected',
    groupId: 'protected',
    restSeconds: circuit.restSeconds,
  });

  const calfWork = request.profile.over35 ? circuit.calf : [];
  return [
    prescribe('hamstring', selectHamstringWork(request)),
    prescribe('neck', circuit.neck),
    prescribe('shoulder', circuit.shoulder),
    prescribe('trunk', circuit.trunk),
    prescribe('scrum', selectScrumWork(request)),
    ...calfWork.map((work, index) => prescribe('calf', work, `calf${index + 1}`)),
  ];
}

export function selectSpeedBlock(request: SessionRequest): Prescription[] {
  if (!request.includesSpeedBlock) return [];
  const isEasy = request.template === 'lightCombined' || isEasedForMatch(request);
  return SPEED_BLOCKS[isEasy ? 'strides' : 'sprints'].map((dose, index) => ({
    ...dose,
    slotId: `speed${index + 1}`,
    block: 'protected',
    protectedCategory: 'speed',
  }));
}
