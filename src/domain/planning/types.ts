import type { Phase } from '@/domain/programme/types';
import type { LiftHistory } from '@/domain/progression/types';
import type { SafetyStatus } from '@/domain/safety/types';
import type {
  CalendarDate,
  CheckIn,
  Decision,
  ExerciseSlot,
  ExerciseSwap,
  Fixture,
  Profile,
  Reason,
  Season,
  Session,
  SessionMinutes,
  SessionTemplate,
  SessionType,
  TrainingLocation,
  TrainingNight,
  WeekSummary,
} from '@/types/records';

/** A scheduled fixture that the player is playing in. `importance` is the player's own. */
export interface Match extends Omit<Fixture, 'status'> {
  /** Null for an extra game. */
  teamName: string | null;
}

/** Everything that decides which session falls on which day. */
export interface ScheduleInput {
  today: CalendarDate;
  dateOfBirth: CalendarDate;
  profile: Profile;
  seasons: Season[];
  /** Sorted by date. */
  matches: Match[];
  decisions: Decision[];
  weekSummaries: WeekSummary[];
  sessions: Session[];
  /** Today's check-in. */
  checkIn: CheckIn | null;
}

/** Everything that the plan is derived from. */
export interface PlanInput extends ScheduleInput {
  liftHistory: LiftHistory;
  exerciseSwaps: ExerciseSwap[];
  safety: SafetyStatus;
}

export type PlannedSessionStatus =
  'planned' | 'inProgress' | 'done' | 'skipped' | 'missed' | 'locked';

export interface PlannedSession {
  /** `${weekStart}:${type}:${index}`: the id of its decision, and a started session's `planKey`. */
  key: string;
  weekStart: CalendarDate;
  date: CalendarDate;
  /** 0 is Monday. */
  weekday: number;
  type: SessionType;
  template: SessionTemplate;
  status: PlannedSessionStatus;
  /** The id of the started session, once there is one. */
  sessionId: string | null;
  equipment: TrainingLocation;
  /** The estimated length, with warm-up and rests. */
  minutes: number;
  minutesLimit: SessionMinutes;
  slots: ExerciseSlot[];
  /** Why the session is on `date`. */
  placement: Reason;
  /** The automatic changes to the whole session. Each slot lists its own. */
  reasons: Reason[];
  /** True on a club night, whose evening belongs to the club. */
  isMorning: boolean;
  /** True while the session is still to do and the week still calls for it. */
  isMovable: boolean;
  /** What the player has moved, skipped, changed or overridden. */
  decision: Decision | null;
}

/** A day as the scheduler finds it, before any session is placed. */
export interface PlanningDay {
  date: CalendarDate;
  /** 0 is Monday. */
  weekday: number;
  matches: Match[];
  clubNight: TrainingNight | null;
  isPast: boolean;
  isInBreak: boolean;
  isUnavailable: boolean;
  /** Days from the last earlier match; `Infinity` when none is near. */
  daysSinceMatch: number;
  /** Days to the next later match; `Infinity` when none is near. */
  daysToMatch: number;
  /** True two days after a match for a 35+ player. */
  needsExtraRecovery: boolean;
  /** True on a Monday after the previous week ended with strength work. */
  followsStrength: boolean;
}

export interface DayPlan extends PlanningDay {
  /** At most one is neither skipped nor missed. */
  sessions: PlannedSession[];
}

export type WeekKind = 'match' | 'twoGame' | 'bye' | 'break' | 'preseason' | 'offSeason';

/** A week's position in the player's year. */
export interface SeasonWeek {
  season: Season;
  period: 'preseason' | 'inSeason' | 'offSeason';
  phase: Phase;
  /** Counts from 1 within `period`. */
  weekNumber: number;
  /** The length of `period`; 0 in the off-season, which has no end date. */
  weekCount: number;
}

/** A week as the scheduler finds it, before any session is placed. */
export interface PlanningWeek extends SeasonWeek {
  weekStart: CalendarDate;
  kind: WeekKind;
  /** Monday to Sunday. */
  days: PlanningDay[];
  /** The matches that shape the week, including those just outside it. */
  nearbyMatches: Match[];
  /** True from the third two-game week in a row. */
  isInTwoGameRun: boolean;
  /** The override keys of the week's decision. */
  overrides: string[];
}

/** A session with its day and template, before its exercises are chosen. */
export interface ScheduledSession extends Pick<
  PlannedSession,
  | 'key'
  | 'date'
  | 'weekday'
  | 'type'
  | 'template'
  | 'status'
  | 'placement'
  | 'reasons'
  | 'isMovable'
  | 'decision'
> {
  day: PlanningDay;
  started: Session | null;
}

export interface WeekSchedule extends PlanningWeek {
  /** In date order. */
  sessions: ScheduledSession[];
  reasons: Reason[];
}

export interface WeekPlan extends PlanningWeek {
  days: DayPlan[];
  /** In date order. */
  sessions: PlannedSession[];
  /** Why the week is as it is. */
  reasons: Reason[];
}
