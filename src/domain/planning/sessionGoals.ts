import { YOUTH_AGE_LIMIT } from '@/domain/programme/ageLimits';
import type { SessionType } from '@/types/records';

import type { Occupant } from './constraints';
import type { PlanningDay, PlanningWeek } from './types';

const TUESDAY = 1;
const WEDNESDAY = 2;
const THURSDAY = 3;
const FRIDAY = 4;
const SATURDAY = 5;
const SUNDAY = 6;

interface Player {
  age: number;
  over35: boolean;
}

/** A session that the week should have, and the days that suit it. */
export interface SessionGoal {
  type: SessionType;
  /** Tells two goals of one type apart in their session keys. */
  index: number;
  /** The week's one essential session, which may take the last rest day and any day that is left. */
  isEssential?: boolean;
  /** Narrows the legal days. `occupants` are the sessions placed so far. */
  acceptsDay?: (day: PlanningDay, occupants: Occupant[]) => boolean;
  /** Penalties, most important first. The lowest day wins, and the earliest breaks a tie. */
  getPenalties: (day: PlanningDay) => number[];
}

function penaliseUnless(isPreferred: boolean): number {
  return isPreferred ? 0 : 1;
}

function isClearOfMatch(day: PlanningDay): boolean {
  return day.daysToMatch >= 3;
}

/** Strength and prehab sessions hold Nordic curls. */
function followsNordicCurls(day: PlanningDay, occupants: Occupant[]): boolean {
  return (
    day.followsStrength ||
    occupants.some(
      ({ type, weekday }) =>
        weekday === day.weekday - 1 && (type === 'strength' || type === 'prehab'),
    )
  );
}

const STRENGTH: SessionGoal = {
  type: 'strength',
  index: 0,
  isEssential: true,
  getPenalties: (day) => [
    penaliseUnless(isClearOfMatch(day)),
    penaliseUnless(day.daysSinceMatch <= 3),
    penaliseUnless(day.weekday <= TUESDAY),
    penaliseUnless(day.clubNight === null),
  ],
};

const SECOND_STRENGTH: SessionGoal = {
  type: 'strength',
  index: 1,
  acceptsDay: isClearOfMatch,
  getPenalties: (day) => [penaliseUnless(day.clubNight === null), Math.abs(day.weekday - FRIDAY)],
};

const SECOND_MAINTENANCE: SessionGoal = {
  type: 'strength',
  index: 1,
  getPenalties: (day) => [Math.abs(day.weekday - THURSDAY)],
};

const POWER_BEFORE_MATCH: SessionGoal = {
  type: 'power',
  index: 0,
  // Three days before a Wednesday match is a Sunday, and the match's own week has its power session.
  acceptsDay: (day) => day.daysToMatch === 2 || (day.daysToMatch === 3 && day.weekday !== SUNDAY),
  getPenalties: (day) => [day.daysToMatch],
};

/** Fast work needs fresh legs. A club night's morning keeps the hard days together and leaves the rest days whole. */
function getMidweekPenalties(day: PlanningDay): number[] {
  return [
    penaliseUnless(day.daysSinceMatch >= 3),
    penaliseUnless(day.clubNight !== null),
    Math.abs(day.weekday - WEDNESDAY),
  ];
}

function acceptsSprints(day: PlanningDay, occupants: Occupant[]): boolean {
  return isClearOfMatch(day) && !followsNordicCurls(day, occupants);
}

const SPEED: SessionGoal = {
  type: 'speed',
  index: 0,
  acceptsDay: acceptsSprints,
  getPenalties: getMidweekPenalties,
};

const PRESEASON_POWER: SessionGoal = { ...SPEED, type: 'power' };

function createConditioningGoal(preferredWeekday: number): SessionGoal {
  return {
    type: 'conditioning',
    index: 0,
    acceptsDay: (day) => isClearOfMatch(day) && day.clubNight === null,
    getPenalties: (day) => [Math.abs(day.weekday - preferredWeekday)],
  };
}

function listRecoveryGoals(days: PlanningDay[]): SessionGoal[] {
  return days
    .filter((day) => day.daysSinceMatch === 1 || day.needsExtraRecovery)
    .filter((day) => day.matches.length === 0 && day.clubNight === null && !day.isUnavailable)
    .map(({ weekday }) => ({
      type: 'recovery',
      index: weekday,
      acceptsDay: (day) => day.weekday === weekday,
      getPenalties: () => [],
    }));
}

function listGoalsWithoutMatch({ phase, days }: PlanningWeek, player: Player): SessionGoal[] {
  const isBasePhase = phase === 'offSeason' || phase === 'earlyPreseason';
  const hasFastWork = !isBasePhase || player.over35;
  const fastWork = phase === 'finalPreseason' && !player.over35 ? PRESEASON_POWER : SPEED;
  // Club training is conditioning enough for a child.
  const isConditionedAtClub = player.age < YOUTH_AGE_LIMIT && days.some((day) => day.clubNight);
  const hasConditioning = phase !== 'lastQuarter' && !isConditionedAtClub;
  return [
    SECOND_STRENGTH,
    ...(hasFastWork ? [fastWork] : []),
    ...(hasConditioning ? [createConditioningGoal(hasFastWork ? SATURDAY : WEDNESDAY)] : []),
  ];
}

function listTrainingGoals(week: PlanningWeek, player: Player): SessionGoal[] {
  if (week.kind === 'twoGame') return [STRENGTH];
  if (week.kind === 'break') return [STRENGTH, SECOND_MAINTENANCE];

  // A Monday or Tuesday match has its power day in the week before.
  const hasPowerDay = week.days.some((day) => day.daysToMatch === 2);
  if (hasPowerDay) return [STRENGTH, POWER_BEFORE_MATCH];
  if (week.kind === 'match') return [STRENGTH];
  return [STRENGTH, ...listGoalsWithoutMatch(week, player)];
}

/** Returns the sessions that `week` should have, in the order in which they choose their days. */
export function listSessionGoals(week: PlanningWeek, player: Player): SessionGoal[] {
  return [...listTrainingGoals(week, player), ...listRecoveryGoals(week.days)];
}
