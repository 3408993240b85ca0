import { calculateAge } from '@/domain/calendar';
import { buildSession } from '@/domain/programme/buildSession';
import { isEasedForMatch } from '@/domain/programme/matchProximity';
import type { SessionRequest } from '@/domain/programme/types';
import { applyExerciseSwaps, listLightSwaps } from '@/domain/progression/applyExerciseSwaps';
import type { Session, TrainingLocation } from '@/types/records';

import type { Ramp } from './ramps';
import { createPlanningReason, SESSION_OVERRIDE_KEYS } from './reasons';
import { isSessionActive } from './scheduleWeeks';
import type { PlanInput, PlannedSession, ScheduledSession, WeekSchedule } from './types';
import { countUnprotectedSets, findVolumeCut, removeSets, type VolumeCut } from './volumeCuts';

const BYE_RUNNING_MINUTES = 45;

/** A session with its exercises and sets, and what they were built from. */
export interface BuiltWeekSession extends Omit<PlannedSession, 'minutes'> {
  request: SessionRequest;
  started: Session | null;
  /** The ramp or taper that `slots` has taken. */
  volumeCut: VolumeCut | null;
}

/** A session that was started without sprints can no longer gain them. */
function canHoldSprints(session: ScheduledSession): boolean {
  const { type, started } = session;
  if (!started || type === 'speed') return isSessionActive(session);
  return started.slots.some(({ protectedCategory }) => protectedCategory === 'speed');
}

/** Returns the session that holds a 35+ player's weekly sprints: speed, else strength, else power. */
export function findSpeedSession(sessions: ScheduledSession[]): ScheduledSession | undefined {
  const candidates = sessions.filter(canHoldSprints);
  return (
    candidates.find(({ type }) => type === 'speed') ??
    candidates.find(({ type }) => type === 'strength') ??
    candidates.find(({ type }) => type === 'power')
  );
}

function getEquipment(input: PlanInput, session: ScheduledSession): TrainingLocation {
  const needsNoGym = session.day.isInBreak || session.type === 'recovery';
  return session.decision?.equipment ?? (needsNoGym ? 'home' : input.profile.equipment);
}

/** Two long runs on top of a second strength session would make a bye the hardest week of the season. */
function isShortenedForBye(
  input: PlanInput,
  week: WeekSchedule,
  { type, decision }: ScheduledSession,
): boolean {
  return (
    week.kind === 'bye' &&
    (type === 'speed' || type === 'conditioning') &&
    input.profile.sessionMinutes > BYE_RUNNING_MINUTES &&
    !decision?.minutes &&
    !decision?.overrides.includes(SESSION_OVERRIDE_KEYS.byeRunning)
  );
}

function createSessionRequest(
  input: PlanInput,
  week: WeekSchedule,
  session: ScheduledSession,
): SessionRequest {
  const { daysToMatch } = session.day;
  const holdsWeeklySpeed = input.profile.over35 && findSpeedSession(week.sessions) === session;
  return {
    template: session.template,
    profile: input.profile,
    age: calculateAge(input.dateOfBirth, session.date),
    phase: week.phase,
    // The two build phases each open their period, so its week number is theirs too.
    phaseWeekIndex: week.weekNumber - 1,
    weekStart: week.weekStart,
    equipment: getEquipment(input, session),
    minutes: isShortenedForBye(input, week, session)
      ? BYE_RUNNING_MINUTES
      : (session.decision?.minutes ?? input.profile.sessionMinutes),
    daysToNextMatch: daysToMatch === Infinity ? null : daysToMatch,
    includesSpeedBlock: holdsWeeklySpeed && session.type !== 'speed',
    includesHeavyLift: week.isInTwoGameRun,
    includesDeferredUpperBody: false,
    overrides: session.decision?.overrides ?? [],
  };
}

function buildSessions(input: PlanInput, week: WeekSchedule): BuiltWeekSession[] {
  let includesDeferredUpperBody = false;
  return week.sessions.map((session) => {
    const request = { ...createSessionRequest(input, week, session), includesDeferredUpperBody };
    const built = buildSession(request);
    includesDeferredUpperBody ||= built.hasDeferredUpperBody;

    const isLight = session.type === 'recovery' || isEasedForMatch(request);
    const swaps = isLight ? listLightSwaps(input.exerciseSwaps) : input.exerciseSwaps;
    const slots = applyExerciseSwaps(built.slots, swaps, request.equipment);
    const contentReasons = isShortenedForBye(input, week, session)
      ? [
          createPlanningReason('planning.shortRunningOnBye'),
          ...built.reasons.filter(({ code }) => code !== 'programme.timeFit'),
        ]
      : built.reasons;
    const { day, ...scheduled } = session;
    return {
      ...scheduled,
      weekStart: week.weekStart,
      request,
      volumeCut: null,
      sessionId: session.started?.id ?? null,
      equipment: request.equipment,
      minutesLimit: request.minutes,
      slots,
      reasons: [...session.reasons, ...contentReasons],
      isMorning: day.clubNight !== null,
    };
  });
}

function applyVolumeCuts(
  sessions: BuiltWeekSession[],
  week: WeekSchedule,
  ramps: Ramp[],
): BuiltWeekSession[] {
  // Each session passes on what rounding left over, so that the week's total cut is exact.
  let pendingCutSetCount = 0;
  return sessions.map((session) => {
    const cut = findVolumeCut(week, ramps, session.date);
    if (!cut || session.type === 'recovery') return session;

    pendingCutSetCount += countUnprotectedSets(session.slots) * (1 - cut.factor);
    const setCount = Math.round(pendingCutSetCount);
    pendingCutSetCount -= setCount;
    const slots = removeSets(session.slots, setCount, cut.sparesMainLift);
    return { ...session, slots, volumeCut: cut, reasons: [cut.reason, ...session.reasons] };
  });
}

/**
 * Chooses the exercises and sets of each scheduled session. The result depends on the calendar
 * alone: readiness, pain and loads come later.
 */
export function buildWeekSessions(
  input: PlanInput,
  week: WeekSchedule,
  ramps: Ramp[],
): BuiltWeekSession[] {
  return applyVolumeCuts(buildSessions(input, week), week, ramps);
}
