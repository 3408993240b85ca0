import { createReasonFactory } from '@/domain/coaching/createReasonFactory';

/** Overrides that are stored on the week's decision, whichever session shows their reason. */
export const WEEK_OVERRIDE_KEYS = {
  break: 'break',
  twoGameWeek: 'twoGameWeek',
  restDay: 'restDay',
  extraRecovery: 'extraRecovery',
  bigGame: 'bigGame',
  ramp: 'ramp',
} as const;

export const SESSION_OVERRIDE_KEYS = {
  lightSession: 'lightSession',
  primer: 'primer',
  byeRunning: 'byeRunning',
} as const;

export function isWeekOverride(overrideKey: string | null): boolean {
  return overrideKey !== null && overrideKey in WEEK_OVERRIDE_KEYS;
}

const MATCH_WINDOW = { ruleId: 'planning.matchWindow' };
const REPLANNING = { ruleId: 'planning.replanning' };
const RAMP = { ruleId: 'planning.ramp', overrideKey: WEEK_OVERRIDE_KEYS.ramp };

export const planningReasonDefinitions = {
  // Why a session is on its day.
  'planning.gameDay': MATCH_WINDOW,
  'planning.dayBeforeGame': MATCH_WINDOW,
  'planning.dayAfterGame': { ruleId: 'planning.recovery' },
  'planning.recoveryAfterGame': { ruleId: 'planning.veteranRecovery' },
  'planning.daysAfterGame': { ruleId: 'planning.strengthDay' },
  'planning.strengthBeforeGame': { ruleId: 'planning.strengthDay' },
  'planning.powerBeforeGame': { ruleId: 'planning.powerDay' },
  'planning.weekWithoutGame': { ruleId: 'planning.weekWithoutGame' },
  'planning.seasonBreak': { ruleId: 'planning.break' },
  'planning.chosenDay': REPLANNING,

  // Why a day is refused.
  'planning.pastDay': REPLANNING,
  'planning.matchDay': MATCH_WINDOW,
  'planning.strengthBeforeMatch': MATCH_WINDOW,
  'planning.strengthAfterMatch': MATCH_WINDOW,
  'planning.sessionBeforeMatch': MATCH_WINDOW,
  'planning.sessionAfterMatch': MATCH_WINDOW,
  'planning.extraRecovery': {
    ruleId: 'planning.veteranRecovery',
    overrideKey: WEEK_OVERRIDE_KEYS.extraRecovery,
  },
  'planning.dayTaken': { ruleId: 'planning.spacing' },
  'planning.consecutiveStrength': { ruleId: 'planning.spacing' },

  // Why a session differs from its usual form.
  'planning.lightBeforeGame': {
    ruleId: 'planning.strengthDay',
    overrideKey: SESSION_OVERRIDE_KEYS.lightSession,
  },
  'planning.primerOnClubNight': {
    ruleId: 'planning.clubNights',
    overrideKey: SESSION_OVERRIDE_KEYS.primer,
  },
  'planning.primerInLastQuarter': {
    ruleId: 'planning.seasonPhases',
    overrideKey: SESSION_OVERRIDE_KEYS.primer,
  },
  'planning.shortRunningOnBye': {
    ruleId: 'planning.weekWithoutGame',
    overrideKey: SESSION_OVERRIDE_KEYS.byeRunning,
  },
  'planning.recoveryVersion': { ruleId: 'planning.recovery' },
  'planning.prehabForPain': { ruleId: 'planning.prehab' },
  'planning.restForPain': { ruleId: 'planning.prehab' },
  'planning.movedToTomorrow': { ruleId: 'readiness.red' },
  'planning.moveReleased': REPLANNING,

  // Why a week differs from its usual form.
  'planning.twoGameWeek': {
    ruleId: 'planning.twoGameWeek',
    overrideKey: WEEK_OVERRIDE_KEYS.twoGameWeek,
  },
  'planning.break': { ruleId: 'planning.break', overrideKey: WEEK_OVERRIDE_KEYS.break },
  'planning.bigGame': { ruleId: 'planning.bigGame', overrideKey: WEEK_OVERRIDE_KEYS.bigGame },
  'planning.shortPreseasonRamp': RAMP,
  'planning.headInjuryRamp': RAMP,
  'planning.inactivityRamp': RAMP,
  'planning.restDayKept': { ruleId: 'planning.restDays', overrideKey: WEEK_OVERRIDE_KEYS.restDay },
  'planning.noLegalDay': { ruleId: 'planning.conflicts' },
  'planning.noDayLeft': { ruleId: 'planning.conflicts' },
  'planning.stridesInWarmUp': { ruleId: 'planning.veteranRecovery' },

  // What a change of fixtures did.
  'planning.gameAdded': REPLANNING,
  'planning.gameRemoved': REPLANNING,
  'planning.gameMoved': REPLANNING,
  'planning.sessionMoved': REPLANNING,
  'planning.sessionDropped': REPLANNING,
  'planning.sessionAdded': REPLANNING,
};

export const createPlanningReason = createReasonFactory(planningReasonDefinitions);
