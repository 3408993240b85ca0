import { toDayNumber } from '@/domain/calendar';

import { ADULT_AGE } from './ageLimits';
import { getExercise } from './catalogue';
import { HEAVY_LIFT, LIGHT_LIFT, LINEOUT_WORK } from './content/lifts';
import { PHASE_DOSES } from './content/phases';
import { POSITION_PLANS } from './content/positions';
import { PRESS, ROW, STARTS } from './content/sharedPrescriptions';
import type { ExerciseDose, Prescription, TemplateEntry, VariablePart } from './content/types';
import { isEasedForMatch } from './matchProximity';
import { PROGRAMME_OVERRIDE_KEYS } from './reasons';
import type { SessionRequest } from './types';

/** Dumbbells on one leg suit neither triples nor a percentage of a maximum. */
const SINGLE_LEG_MAIN_LIFT = { minReps: 5, restSeconds: 120 };

function assignRoles(
  role: string,
  block: Prescription['block'],
  doses: ExerciseDose[],
): Prescription[] {
  return doses.map((dose, index) => ({
    ...dose,
    block,
    slotId: index === 0 ? role : `${role}${index + 1}`,
  }));
}

function getPlan(request: SessionRequest) {
  return POSITION_PLANS[request.profile.positionGroup];
}

function getStrengthDay(request: SessionRequest) {
  return getPlan(request)[request.template === 'strengthB' ? 'strengthB' : 'strengthA'];
}

function selectMainLift(request: SessionRequest): ExerciseDose {
  const exerciseId = getStrengthDay(request).mainLiftId;
  const dose = PHASE_DOSES[request.phase].mainLift;
  if (!getExercise(exerciseId).isPerSide) return { ...dose, exerciseId };
  return {
    exerciseId,
    sets: dose.sets,
    target: Math.max(dose.target, SINGLE_LEG_MAIN_LIFT.minReps),
    rpeCap: dose.rpeCap,
    restSeconds: SINGLE_LEG_MAIN_LIFT.restSeconds,
  };
}

function selectUpperSuperset(request: SessionRequest): Prescription[] {
  const press = { ...PRESS, target: PHASE_DOSES[request.phase].pressReps };
  if (request.template !== 'strengthB') return [press, ROW];
  const pull = getExercise(getPlan(request).verticalPullId);
  return [
    { ...press, exerciseId: 'overheadPress' },
    { ...ROW, exerciseId: pull.id, target: Math.min(ROW.target, pull.standardTarget) },
  ];
}

/** A heavy lift needs a barbell and an adult. */
export function hasHeavyLift(request: SessionRequest): boolean {
  return (
    request.template === 'lightCombined' &&
    request.includesHeavyLift &&
    request.equipment === 'gym' &&
    request.age >= ADULT_AGE &&
    !request.overrides.includes(PROGRAMME_OVERRIDE_KEYS.heavyLift)
  );
}

function selectLineoutWork({ profile, weekStart }: SessionRequest): ExerciseDose | null {
  const { lineoutRole } = profile;
  if (lineoutRole === 'jumper' || lineoutRole === 'lifter') return LINEOUT_WORK[lineoutRole];
  if (lineoutRole !== 'both') return null;
  const weekNumber = Math.floor(toDayNumber(weekStart) / 7);
  return weekNumber % 2 === 0 ? LINEOUT_WORK.jumper : LINEOUT_WORK.lifter;
}

function selectPositionBlock(request: SessionRequest): Prescription[] {
  const { primaryWork, secondaryWork } = getPlan(request);
  // Only forwards have secondary work, so a back ignores a lineout role left in the profile.
  const doses = secondaryWork
    ? [primaryWork, selectLineoutWork(request) ?? secondaryWork]
    : [primaryWork];
  const prescriptions = assignRoles('position', 'position', doses);
  if (!isEasedForMatch(request)) return prescriptions;
  return prescriptions
    .filter(({ exerciseId }) => getExercise(exerciseId).category !== 'conditioning')
    .map((prescription) => ({ ...prescription, sets: 1 }));
}

function selectIntervals(request: SessionRequest): ExerciseDose {
  const { aerobicIntervals, intervals } = getPlan(request);
  const { conditioning } = PHASE_DOSES[request.phase];
  if (conditioning === 'aerobic') return aerobicIntervals;
  return conditioning === 'halved' ? halveSets(intervals) : intervals;
}

function selectExtraIntervals(request: SessionRequest): ExerciseDose {
  const { extraIntervals } = getPlan(request);
  const { conditioning } = PHASE_DOSES[request.phase];
  return conditioning === 'full' ? extraIntervals : halveSets(extraIntervals);
}

function halveSets(dose: ExerciseDose): ExerciseDose {
  return { ...dose, sets: Math.ceil(dose.sets / 2) };
}

function selectAccessories(request: SessionRequest): ExerciseDose[] {
  return getStrengthDay(request).accessories.slice(0, PHASE_DOSES[request.phase].accessoryCount);
}

function selectPrimerStarts({ phase }: SessionRequest): Prescription[] {
  const sets = PHASE_DOSES[phase].primerStartCount;
  return sets > 0 ? [{ ...STARTS, sets }] : [];
}

const SELECTORS: Record<VariablePart, (request: SessionRequest) => Prescription[]> = {
  mainLift: (request) => assignRoles('main', 'main', [selectMainLift(request)]),
  upperSuperset: selectUpperSuperset,
  accessories: (request) => assignRoles('accessory', 'accessory', selectAccessories(request)),
  extraAccessory: (request) =>
    assignRoles('extraAccessory', 'accessory', [getPlan(request).extraAccessory]),
  lightLift: (request) =>
    assignRoles('main', 'main', [hasHeavyLift(request) ? HEAVY_LIFT : LIGHT_LIFT]),
  deferredUpperBody: (request) => (request.includesDeferredUpperBody ? [PRESS, ROW] : []),
  primerStarts: selectPrimerStarts,
  positionBlock: selectPositionBlock,
  sprints: (request) => assignRoles('sprint', 'main', getPlan(request).sprints),
  extraSprints: (request) => assignRoles('extraSprint', 'accessory', getPlan(request).extraSprints),
  intervals: (request) => assignRoles('intervals', 'conditioning', [selectIntervals(request)]),
  extraIntervals: (request) =>
    assignRoles('extraIntervals', 'conditioning', [selectExtraIntervals(request)]),
};

/** Returns the prescriptions that `entry` stands for in the session of `request`. */
export function expandEntry(entry: TemplateEntry, request: SessionRequest): Prescription[] {
  return typeof entry === 'string' ? SELECTORS[entry](request) : [entry];
}
