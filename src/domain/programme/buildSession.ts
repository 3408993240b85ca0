import type { ExerciseSlot, Reason } from '@/types/records';

import { ADULT_AGE, YOUTH_AGE_LIMIT } from './ageLimits';
import { PRESS } from './content/sharedPrescriptions';
import { TEMPLATES } from './content/templates';
import type { TemplateEntry } from './content/types';
import { createSlot } from './createSlot';
import { isEasedForMatch } from './matchProximity';
import { createProgrammeReason, PROGRAMME_OVERRIDE_KEYS } from './reasons';
import { selectProtectedCircuit, selectSpeedBlock } from './selectProtectedWork';
import { trimSlots } from './trimSlots';
import type { BuiltSession, SessionRequest } from './types';
import { expandEntry, hasHeavyLift } from './variableParts';

/** The order in which blocks are performed, after a speed block. It differs from their priority. */
const BLOCK_ORDER: ExerciseSlot['block'][] = [
  'main',
  'accessory',
  'conditioning',
  'position',
  'protected',
  'mobility',
];

/** An adult's 45-minute session is the 60-minute one trimmed, so that it uses all the time it has. */
function selectEntries({ template, minutes, age }: SessionRequest): TemplateEntry[] {
  const { base, addedFor60, addedFor75 } = TEMPLATES[template];
  // Youth sets are short, so filling the time would give a child more exercises than an adult.
  if (age < YOUTH_AGE_LIMIT) return minutes === 75 ? [...base, ...addedFor60] : base;
  return minutes === 75 ? [...base, ...addedFor60, ...addedFor75] : [...base, ...addedFor60];
}

/** Returns every slot of the session before it is trimmed, in order of priority. */
function createCandidateSlots(request: SessionRequest): ExerciseSlot[] {
  const slots = [
    ...selectSpeedBlock(request),
    ...selectProtectedCircuit(request),
    ...selectEntries(request).flatMap((entry) => expandEntry(entry, request)),
  ].map((prescription) => createSlot(prescription, request));

  // Home and youth replacements can turn two prescriptions into one exercise.
  const exerciseIds = slots.map((slot) => slot.exerciseId);
  return slots.filter((slot, index) => exerciseIds.indexOf(slot.exerciseId) === index);
}

function orderSlots(slots: ExerciseSlot[]): ExerciseSlot[] {
  // Sprints come first, on fresh legs.
  const sprints = slots.filter((slot) => slot.protectedCategory === 'speed');
  const others = slots.filter((slot) => slot.protectedCategory !== 'speed');
  return [
    ...sprints,
    ...BLOCK_ORDER.flatMap((block) => others.filter((slot) => slot.block === block)),
  ];
}

function collectReasons(request: SessionRequest, trimmedCount: number): Reason[] {
  const { template, age, minutes } = request;
  if (template === 'recovery') return [];

  const reasons: Reason[] = [];
  if (trimmedCount > 0) {
    reasons.push(createProgrammeReason('programme.timeFit', { count: trimmedCount, minutes }));
  }
  // Power and light sessions are written for the days before a match, so easing them is no news.
  if (isEasedForMatch(request) && TEMPLATES[template].protectedDose === 'full') {
    reasons.push(createProgrammeReason('programme.nearMatch'));
  }
  if (hasHeavyLift(request)) reasons.push(createProgrammeReason('programme.heavyLift'));
  if (request.includesSpeedBlock) reasons.push(createProgrammeReason('programme.speedBlock'));
  if (template === 'powerPrimer' && request.includesDeferredUpperBody) {
    reasons.push(createProgrammeReason('programme.takesUpperBody'));
  }
  if (age < ADULT_AGE) {
    const code = age < YOUTH_AGE_LIMIT ? 'programme.youthDoses' : 'programme.underEighteen';
    reasons.push(createProgrammeReason(code));
  }
  return reasons;
}

/** Returns the exercises of one session. It fits `request.minutes` unless the player overrode that. */
export function buildSession(request: SessionRequest): BuiltSession {
  const candidates = createCandidateSlots(request);
  const slots = request.overrides.includes(PROGRAMME_OVERRIDE_KEYS.timeFit)
    ? candidates
    : trimSlots(request.template, candidates, request.minutes);

  const isPress = (slot: ExerciseSlot): boolean => slot.id === PRESS.slotId;
  return {
    slots: orderSlots(slots),
    reasons: collectReasons(request, candidates.length - slots.length),
    hasDeferredUpperBody:
      request.includesSpeedBlock && candidates.some(isPress) && !slots.some(isPress),
  };
}
