import type { Phase } from '@/domain/programme/types';
import type { SafetyStatus } from '@/domain/safety/types';
import type {
  CalendarDate,
  CheckIn,
  Decision,
  ExerciseSlot,
  ExerciseSwap,
  Fixture,
  OneRm,
  Profile,
  Reason,
  Season,
  Session,
  SessionMinutes,
  SessionTemplate,
  SessionType,
  SetLog,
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
}

/** Everything that the plan is derived from. */
export interface PlanInput extends ScheduleInput {
  sets: SetLog[];
  oneRms: OneRm[];
  exerciseSwaps: ExerciseSwap[];
  /** Today's check-in. */
  checkIn: CheckIn | null;
  safety: SafetyStatus;
}

export type PlannedSessionStatus =
  'planned' | 'inProgress' | 'done' | 'skipped' | 'missed' | 'locked';

export interface PlannedSession {
  /** `${weekStart}:${type}:${index}`: the id of its decision, and a started session's `planKey`. */
  key: string;
  weekStart: CalendarDate;
  date: CalendarDate;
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
  /** True where the player has moved, skipped, changed or overridden something that undo would restore. */
  hasDecision: boolean;
}

export interface DayPlan {
  date: CalendarDate;
  /** At most one is neither skipped nor missed. */
  sessions: PlannedSession[];
  matches: Match[];
  clubNight: TrainingNight | null;
  isInBreak: boolean;
}

export type WeekKind = 'match' | 'twoGame' | 'bye' | 'break' | 'preseason' | 'offSeason';

export interface WeekPlan {
  weekStart: CalendarDate;
  season: Season;
  kind: WeekKind;
  phase: Phase;
  /** Monday to Sunday. */
  days: DayPlan[];
  /** In date order. */
  sessions: PlannedSession[];
  /** Why the week is as it is. Their overrides belong to the week's decision. */
  reasons: Reason[];
  /** What has moved since the player last saw this week, and why. */
  changes: Reason[];
}
