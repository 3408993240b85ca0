// Names for the API's generated types. The definitions are the server's pydantic models.
import type { components } from './api.generated';

type Schemas = components['schemas'];

export type Account = Schemas['Account'];
export type Entitlement = Schemas['Entitlement'];
export type Team = Schemas['Team'];
export type Fixture = Schemas['Fixture'];
export type Profile = Schemas['Profile'];
export type DateRange = Schemas['DateRange'];
export type TrainingNight = Schemas['TrainingNight'];
export type Season = Schemas['Season'];
export type Availability = Schemas['Availability'];
export type Reason = Schemas['Reason'];
export type Decision = Schemas['Decision'];
export type SessionSummary = Schemas['SessionSummary'];
export type WeekSummary = Schemas['WeekSummary'];
export type ExerciseSlot = Schemas['ExerciseSlot'];
export type Session = Schemas['Session'];
export type SetLog = Schemas['SetLog'];
export type OneRm = Schemas['OneRm'];
export type ExerciseSwap = Schemas['ExerciseSwap'];
export type CheckIn = Schemas['CheckIn'];
export type HeadInjuryEvent = Schemas['HeadInjuryEvent'];
export type PainReport = Schemas['PainReport'];
export type IllnessReport = Schemas['IllnessReport'];

/** A local calendar day, `YYYY-MM-DD`. */
export type CalendarDate = string;
/** A UTC instant in ISO 8601. */
export type Instant = string;
/** A local time of day, `HH:MM`. */
export type TimeOfDay = string;

export type Country = NonNullable<Account['country']>;
export type PositionGroup = Profile['positionGroup'];
export type LineoutRole = Profile['lineoutRole'];
export type TrainingLocation = Profile['equipment'];
export type SessionMinutes = Profile['sessionMinutes'];
export type BodyArea = PainReport['area'];
export type SessionType = Session['type'];
/** The programme template behind a session. `lightCombined` and `maintenance` have type strength; `powerPrimer` has type power. */
export type SessionTemplate = Session['template'];
export type ProtectedCategory = NonNullable<ExerciseSlot['protectedCategory']>;
export type ReadinessColour = CheckIn['colour'];
export type ReadinessSignal = CheckIn['lowSignals'][number];
export type FixtureStatus = Fixture['status'];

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
