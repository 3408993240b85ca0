// Hand-written until docs/openapi.json exists; then every type here is an alias of a generated one.

/** A local calendar day, `YYYY-MM-DD`. */
export type CalendarDate = string;
/** A UTC instant in ISO 8601. */
export type Instant = string;
/** A local time of day, `HH:MM`. */
export type TimeOfDay = string;

export type Country =
  | 'england'
  | 'scotland'
  | 'wales'
  | 'northernIreland'
  | 'ireland'
  | 'newZealand'
  | 'australia'
  | 'southAfrica'
  | 'usa'
  | 'canada'
  | 'other';
export type PositionGroup =
  'frontRow' | 'secondRow' | 'backRow' | 'halfBacks' | 'centres' | 'backThree';
export type LineoutRole = 'jumper' | 'lifter' | 'both' | 'neither' | 'notApplicable';
export type TrainingLocation = 'gym' | 'home';
export type SessionMinutes = 45 | 60 | 75;
export type BodyArea =
  | 'neck'
  | 'shoulder'
  | 'arm'
  | 'wrist'
  | 'chest'
  | 'upperBack'
  | 'lowerBack'
  | 'trunk'
  | 'hip'
  | 'groin'
  | 'quadriceps'
  | 'hamstring'
  | 'knee'
  | 'calf'
  | 'ankle';
export type SessionType = 'strength' | 'power' | 'conditioning' | 'recovery' | 'speed' | 'prehab';
/** The programme template behind a session. `lightCombined` and `maintenance` have type strength; `powerPrimer` has type power. */
export type SessionTemplate =
  | 'strengthA'
  | 'strengthB'
  | 'lightCombined'
  | 'maintenance'
  | 'power'
  | 'powerPrimer'
  | 'speed'
  | 'conditioning'
  | 'recovery'
  | 'prehab';
export type ProtectedCategory =
  'neck' | 'shoulder' | 'scrum' | 'hamstring' | 'trunk' | 'calf' | 'speed';
export type ReadinessColour = 'green' | 'amber' | 'red';
export type ReadinessSignal = 'sleep' | 'soreness' | 'energy' | 'mood' | 'jump';
export type FixtureStatus = 'scheduled' | 'postponed' | 'cancelled';
export type FixtureImportance = 'normal' | 'big';

export interface Entitlement {
  product: 'monthly' | 'yearly' | 'clubMonth';
  status: 'trial' | 'active' | 'expired';
  expiresAt: Instant;
}

/** GET /account. `firstName`, `dateOfBirth` and `country` are null until onboarding's first step. */
export interface Account {
  id: string;
  email: string;
  firstName: string | null;
  dateOfBirth: CalendarDate | null;
  country: Country | null;
  parentEmail: string | null;
  approval: 'none' | 'pending' | 'approved' | 'declined';
  entitlement: Entitlement | null;
  hasUsedTrial: boolean;
}

/** A team as one of its members sees it. */
export interface Team {
  id: string;
  name: string;
  clubId: string;
  clubName: string;
  timeZone: string;
  inviteCode: string;
  isOrganiser: boolean;
  hasOrganiser: boolean;
  memberCount: number;
}

/** A team's fixture, or a player's extra game (collection `extraFixtures`, random id). */
export interface Fixture {
  id: string;
  date: CalendarDate;
  kickoffTime: TimeOfDay | null;
  opponent: string;
  home: boolean;
  importance: FixtureImportance;
  status: FixtureStatus;
}

/** Collection `profile`; the id is always `profile`. */
export interface Profile {
  id: string;
  positionGroup: PositionGroup;
  lineoutRole: LineoutRole;
  over35: boolean;
  equipment: TrainingLocation;
  sessionMinutes: SessionMinutes;
  oneRmMode: 'estimated' | 'tested';
}

export interface DateRange {
  start: CalendarDate;
  end: CalendarDate;
}

export interface TrainingNight {
  /** 0 is Monday. */
  weekday: number;
  time: TimeOfDay;
}

/** Collection `seasons`, random id. */
export interface Season {
  id: string;
  preseasonStart: CalendarDate;
  seasonStart: CalendarDate;
  seasonEnd: CalendarDate;
  breaks: DateRange[];
  trainingNights: TrainingNight[];
  unavailableWeekdays: number[];
}

/** Collection `availability`; the id is the fixture's id. `importance` replaces the fixture's for this player. */
export interface Availability {
  id: string;
  status: 'playing' | 'missing';
  importance: FixtureImportance | null;
}

/** Why the plan is as it is. `code` is a key of the `reasons` namespace, `ruleId` a coaching rule's id. */
export interface Reason {
  code: string;
  ruleId: string;
  values: Record<string, string | number>;
  /** The key that a one-tap override adds to `Decision.overrides`; null where no override is allowed. */
  overrideKey: string | null;
}

/**
 * Collection `decisions`. The id is a planned session's key, `${weekStart}:${type}:${index}`,
 * or `${weekStart}:week:0` for overrides that apply to the whole week.
 */
export interface Decision {
  id: string;
  weekStart: CalendarDate;
  movedTo: CalendarDate | null;
  skipped: boolean;
  useRecovery: boolean;
  equipment: TrainingLocation | null;
  minutes: SessionMinutes | null;
  overrides: string[];
}

export interface SessionSummary {
  key: string;
  type: SessionType;
  date: CalendarDate;
}

/** Collection `weekSummaries`; the id is `weekStart`. */
export interface WeekSummary {
  id: string;
  weekStart: CalendarDate;
  sessions: SessionSummary[];
  matchDates: CalendarDate[];
}

export interface ExerciseSlot {
  /** Unique within its session. */
  id: string;
  exerciseId: string;
  block: 'main' | 'accessory' | 'position' | 'protected' | 'conditioning' | 'mobility';
  /** Consecutive slots with the same value form a superset or circuit. */
  groupId: string | null;
  protectedCategory: ProtectedCategory | null;
  targetSets: number;
  targetReps: number | null;
  targetSeconds: number | null;
  targetMetres: number | null;
  /** Null for unloaded work, and for a lift whose load is not known yet. */
  targetKg: number | null;
  /** Seeds the first load in this rep scheme, 0 to 100. */
  percentOneRm: number | null;
  rpeCap: number | null;
  restSeconds: number;
  reasons: Reason[];
}

/** Collection `sessions`, random id: a session that the player started. `date` never changes. */
export interface Session {
  id: string;
  /** The key of the planned session it came from. */
  planKey: string;
  date: CalendarDate;
  type: SessionType;
  template: SessionTemplate;
  equipment: TrainingLocation;
  minutes: number;
  slots: ExerciseSlot[];
  startedAt: Instant;
  finishedAt: Instant | null;
}

/** Collection `sets`, random id. `date` is its session's date. */
export interface SetLog {
  id: string;
  sessionId: string;
  slotId: string;
  exerciseId: string;
  date: CalendarDate;
  setNumber: number;
  skipped: boolean;
  kg: number | null;
  reps: number | null;
  seconds: number | null;
  metres: number | null;
  /** 1 to 10; null only when skipped. */
  rpe: number | null;
  loggedAt: Instant;
}

/** Collection `oneRms`, random id: a figure that the player entered. */
export interface OneRm {
  id: string;
  exerciseId: string;
  kg: number;
  source: 'estimated' | 'tested';
  recordedAt: Instant;
}

/** Collection `exerciseSwaps`; the id is the replaced exercise's id. */
export interface ExerciseSwap {
  id: string;
  replacementId: string;
}

/** Collection `checkIns`; the id is `date`. Ratings run from 1 (worst) to 5 (best). */
export interface CheckIn {
  id: string;
  date: CalendarDate;
  jumpsCm: number[];
  sleep: number;
  soreness: number;
  energy: number;
  mood: number;
  /** Null while the baseline is building. */
  score: number | null;
  colour: ReadinessColour;
  /** Signals below the player's normal, lowest first. */
  lowSignals: ReadinessSignal[];
  overridden: boolean;
  recordedAt: Instant;
}

/** Collection `headInjuryEvents`, random id, append-only. */
export interface HeadInjuryEvent {
  id: string;
  caseId: string;
  kind: 'opened' | 'clearCheck' | 'symptoms' | 'advanced' | 'doctorCleared' | 'ruledOut';
  /** The player's local day of `recordedAt`. */
  date: CalendarDate;
  recordedAt: Instant;
  /** Set on `opened`. */
  injuryDate: CalendarDate | null;
  /** Set on `opened`: the country whose timeline the case follows. */
  country: Country | null;
  /** Set on `advanced`: the stage entered. */
  stage: number | null;
  symptoms: string[];
  /** Set on `doctorCleared` and `ruledOut`: the symptom events that the phone held at the time. */
  knownSymptomEventIds: string[];
}

/** Collection `painReports`, random id. */
export interface PainReport {
  id: string;
  area: BodyArea;
  score: number;
  redFlags: string[];
  reportedAt: Instant;
  /** The earlier reports of this area that this follow-up replaces. */
  replacedReportIds: string[];
  assessedAt: Instant | null;
  resolvedAt: Instant | null;
}

/** Collection `illnessReports`, random id. */
export interface IllnessReport {
  id: string;
  symptoms: string[];
  reportedAt: Instant;
  assessedAt: Instant | null;
  endedAt: Instant | null;
}

/** Every per-player collection, by its name in `/records/{name}`. */
export interface Collections {
  profile: Profile;
  seasons: Season;
  extraFixtures: Fixture;
  availability: Availability;
  decisions: Decision;
  weekSummaries: WeekSummary;
  sessions: Session;
  sets: SetLog;
  oneRms: OneRm;
  exerciseSwaps: ExerciseSwap;
  checkIns: CheckIn;
  headInjuryEvents: HeadInjuryEvent;
  painReports: PainReport;
  illnessReports: IllnessReport;
}
