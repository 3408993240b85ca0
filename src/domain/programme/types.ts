import type {
  BodyArea,
  CalendarDate,
  ExerciseSlot,
  Profile,
  Reason,
  SessionMinutes,
  SessionTemplate,
  TrainingLocation,
} from '@/types/records';

export type ExerciseCategory =
  | 'squat'
  | 'singleLeg'
  | 'hinge'
  | 'push'
  | 'pull'
  | 'power'
  | 'hamstring'
  | 'neck'
  | 'shoulder'
  | 'trunk'
  | 'scrum'
  | 'calf'
  | 'groin'
  | 'lineout'
  | 'speed'
  | 'conditioning'
  | 'mobility';

export type Implement =
  | 'barbell'
  | 'trapBar'
  | 'landmine'
  | 'dumbbell'
  | 'cable'
  | 'medicineBall'
  | 'sled'
  | 'bike'
  | 'backpack'
  | 'band'
  | 'bodyweight';

export type Measure = 'reps' | 'seconds' | 'metres';

/** An exercise's name and cues are in the `exercises` namespace under `id`. */
export interface Exercise {
  id: string;
  category: ExerciseCategory;
  locations: TrainingLocation[];
  implement: Implement;
  /** Every area that the exercise loads, prime movers first. Pain reports remove exercises by it. */
  bodyAreas: BodyArea[];
  /** The areas that the exercise is meant to train. */
  primaryAreas: BodyArea[];
  region: 'upper' | 'lower';
  measure: Measure;
  /** A full set in `measure`, for a slot that was prescribed for another exercise. */
  standardTarget: number;
  isPerSide: boolean;
  /** The target that rises after an easy session. */
  progression: 'load' | 'reps' | 'seconds' | 'none';
  /** The equivalent in the other location; the exercise's own id where it has none. */
  counterpartId: string;
  /** Replaces the exercise for a player under 16; null where it suits them. */
  youthReplacementId: string | null;
  /** Replacements in either location, closest first. */
  alternativeIds: string[];
  ruleIds: string[];
}

export type Phase =
  | 'offSeason'
  | 'earlyPreseason'
  | 'laterPreseason'
  /** The last fortnight of pre-season. */
  | 'finalPreseason'
  | 'firstHalf'
  | 'break'
  | 'thirdQuarter'
  | 'lastQuarter';

export interface SessionRequest {
  template: SessionTemplate;
  profile: Pick<Profile, 'positionGroup' | 'lineoutRole' | 'over35'>;
  age: number;
  phase: Phase;
  /** Whole weeks since `phase` began. Nordic curls build up over the first weeks of a build phase. */
  phaseWeekIndex: number;
  /** Alternates the lineout work of a player who both jumps and lifts. */
  weekStart: CalendarDate;
  equipment: TrainingLocation;
  /** A ceiling that includes the warm-up and rests. */
  minutes: SessionMinutes;
  /** Null when no match lies ahead. */
  daysToNextMatch: number | null;
  /** Adds the protected weekly sprints of a 35+ player to a strength, light or power session. */
  includesSpeedBlock: boolean;
  /** Gives an adult's `lightCombined` session one heavy lift, in a run of two-game weeks. */
  includesHeavyLift: boolean;
  /** Gives a `powerPrimer` the upper-body work that the week's strength session deferred. */
  includesDeferredUpperBody: boolean;
  /** The override keys of the session's decision. */
  overrides: string[];
}

export interface BuiltSession {
  /** In the order performed. `targetKg` is null until progression fills it. */
  slots: ExerciseSlot[];
  reasons: Reason[];
  /** True when the speed block left no time for the upper-body superset. */
  hasDeferredUpperBody: boolean;
}

export type WarmUpStepId =
  | 'jog'
  | 'shuffle'
  | 'lungeFlow'
  | 'legSwings'
  | 'balance'
  | 'landAndCut'
  | 'neckActivation'
  | 'shoulderActivation'
  | 'matchJog'
  | 'matchMobility'
  | 'matchLanding'
  | 'matchActivation'
  | 'buildUps'
  | 'strides'
  | 'unitSkills'
  | 'setPiece'
  | 'contact'
  | 'settle';

/** A step of a timed warm-up. Its title and cue are in the `matchWarmUp` namespace under `steps.<id>`. */
export interface TimedStep {
  id: WarmUpStepId;
  seconds: number;
}

export interface WarmUpStep extends TimedStep {
  bodyAreas: BodyArea[];
}
