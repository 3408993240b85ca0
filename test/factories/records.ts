import type {
  Account,
  CheckIn,
  Decision,
  ExerciseSlot,
  Fixture,
  Profile,
  Season,
  Session,
  SetLog,
  Team,
} from '@/types/records';

/** The tests' default day: a Monday in the first half of `createSeason()`. */
export const TODAY = '2026-10-12';

export function createAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: '00000000-0000-4000-8000-000000000001',
    email: 'player@example.com',
    firstName: 'Player',
    dateOfBirth: '2001-05-20',
    country: 'england',
    parentEmail: null,
    approval: 'none',
    entitlement: { product: 'yearly', status: 'trial', expiresAt: '2026-10-26T08:00:00Z' },
    hasUsedTrial: true,
    ...overrides,
  };
}

export function createProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: 'profile',
    positionGroup: 'frontRow',
    lineoutRole: 'neither',
    over35: false,
    equipment: 'gym',
    sessionMinutes: 60,
    oneRmMode: 'estimated',
    ...overrides,
  };
}

export function createSeason(overrides: Partial<Season> = {}): Season {
  return {
    id: crypto.randomUUID(),
    preseasonStart: '2026-07-06',
    seasonStart: '2026-09-05',
    seasonEnd: '2027-04-24',
    breaks: [{ start: '2026-12-21', end: '2027-01-03' }],
    trainingNights: [
      { weekday: 1, time: '19:00' },
      { weekday: 3, time: '19:00' },
    ],
    unavailableWeekdays: [],
    ...overrides,
  };
}

export function createTeam(overrides: Partial<Team> = {}): Team {
  return {
    id: crypto.randomUUID(),
    name: '1st XV',
    clubId: crypto.randomUUID(),
    clubName: 'Riverside RFC',
    timeZone: 'Europe/London',
    inviteCode: 'K7M2PX',
    isOrganiser: false,
    hasOrganiser: true,
    memberCount: 12,
    ...overrides,
  };
}

export function createFixture(overrides: Partial<Fixture> = {}): Fixture {
  return {
    id: crypto.randomUUID(),
    date: '2026-10-17',
    kickoffTime: '15:00',
    opponent: 'Holt',
    home: false,
    importance: 'normal',
    status: 'scheduled',
    ...overrides,
  };
}

/** Returns games on the Saturday before `TODAY` and the four after it. */
export function createSaturdayFixtures(): Fixture[] {
  return [
    createFixture({ date: '2026-10-10', opponent: 'Ipswich', home: true }),
    createFixture({ date: '2026-10-17', opponent: 'Holt' }),
    createFixture({ date: '2026-10-24', opponent: 'Shelford', home: true }),
    createFixture({ date: '2026-10-31', opponent: 'Braintree' }),
    createFixture({ date: '2026-11-07', opponent: 'Harlow', home: true }),
  ];
}

export function createDecision(overrides: Partial<Decision> = {}): Decision {
  return {
    id: `${TODAY}:strength:0`,
    weekStart: TODAY,
    movedTo: null,
    skipped: false,
    useRecovery: false,
    equipment: null,
    minutes: null,
    overrides: [],
    ...overrides,
  };
}

export function createSlot(overrides: Partial<ExerciseSlot> = {}): ExerciseSlot {
  return {
    id: 'main',
    exerciseId: 'backSquat',
    block: 'main',
    groupId: null,
    protectedCategory: null,
    targetSets: 3,
    targetReps: 5,
    targetSeconds: null,
    targetMetres: null,
    targetKg: 100,
    percentOneRm: 80,
    rpeCap: null,
    restSeconds: 150,
    reasons: [],
    ...overrides,
  };
}

export function createSession(overrides: Partial<Session> = {}): Session {
  const date = overrides.date ?? TODAY;
  return {
    id: crypto.randomUUID(),
    planKey: `${date}:strength:0`,
    date,
    type: 'strength',
    template: 'strengthA',
    equipment: 'gym',
    minutes: 60,
    slots: [createSlot()],
    startedAt: `${date}T07:00:00Z`,
    finishedAt: `${date}T08:00:00Z`,
    ...overrides,
  };
}

export function createSetLog(overrides: Partial<SetLog> = {}): SetLog {
  const date = overrides.date ?? TODAY;
  return {
    id: crypto.randomUUID(),
    sessionId: crypto.randomUUID(),
    slotId: 'main',
    exerciseId: 'backSquat',
    date,
    setNumber: 1,
    skipped: false,
    kg: 100,
    reps: 5,
    seconds: null,
    metres: null,
    rpe: 7,
    loggedAt: `${date}T07:15:00Z`,
    ...overrides,
  };
}

export function createCheckIn(overrides: Partial<CheckIn> = {}): CheckIn {
  const date = overrides.date ?? TODAY;
  return {
    id: date,
    date,
    jumpsCm: [],
    sleep: 3,
    soreness: 3,
    energy: 3,
    mood: 3,
    score: 0,
    colour: 'green',
    lowSignals: [],
    overridden: false,
    recordedAt: `${date}T06:30:00Z`,
    ...overrides,
  };
}
