import {
  ADULT_DATE_OF_BIRTH,
  createCaseEvents,
  createHeadInjuryEvent,
  createIllnessReport,
  createPainReport,
  getCaseInstant,
} from '@test/factories/safety';

import { getSafetyStatus, type SafetyInput } from './getSafetyStatus';

const NOON = getCaseInstant(0, '12:00').toISOString();

function createInput(overrides: Partial<SafetyInput> = {}): SafetyInput {
  return {
    headInjuryEvents: [],
    painReports: [],
    illnessReports: [],
    dateOfBirth: ADULT_DATE_OF_BIRTH,
    now: new Date(NOON),
    ...overrides,
  };
}

it('restricts nothing without safety records', () => {
  expect(getSafetyStatus(createInput())).toEqual({
    lock: null,
    painRestrictions: [],
    recoveryOffer: null,
    returnDates: [],
    pauses: [],
  });
});

describe('head injury', () => {
  const closedCaseEvents = [...createCaseEvents(6), createHeadInjuryEvent('doctorCleared', 21)];

  it('locks with no end and no override', () => {
    const { lock } = getSafetyStatus(createInput({ headInjuryEvents: createCaseEvents(1) }));
    expect(lock).toMatchObject({ kind: 'headInjury', until: null, reason: { overrideKey: null } });
  });

  it('locks when the phone’s clock is set before the opening', () => {
    const input = createInput({ headInjuryEvents: createCaseEvents(1), now: getCaseInstant(-5) });
    expect(getSafetyStatus(input).lock?.kind).toBe('headInjury');
  });

  it('stays locked a year later without a clearance', () => {
    const input = createInput({ headInjuryEvents: createCaseEvents(6), now: getCaseInstant(365) });
    expect(getSafetyStatus(input).lock?.kind).toBe('headInjury');
  });

  it('unlocks and gives the return date after a clearance', () => {
    const input = createInput({ headInjuryEvents: closedCaseEvents, now: getCaseInstant(21) });
    expect(getSafetyStatus(input)).toMatchObject({ lock: null, returnDates: ['2026-11-02'] });
  });

  it('stays locked while a second case is active', () => {
    const headInjuryEvents = [
      ...closedCaseEvents,
      createHeadInjuryEvent('opened', 3, { caseId: 'second' }),
    ];
    const input = createInput({ headInjuryEvents, now: getCaseInstant(21) });
    expect(getSafetyStatus(input).lock?.kind).toBe('headInjury');
  });

  it('takes precedence over an emergency and an illness', () => {
    const input = createInput({
      headInjuryEvents: createCaseEvents(1),
      illnessReports: [createIllnessReport({ symptoms: ['fever', 'chestPain'] })],
    });
    expect(getSafetyStatus(input).lock?.kind).toBe('headInjury');
  });
});

describe('emergency', () => {
  const neckReport = createPainReport({ area: 'neck', score: 2, redFlags: ['neckImpact'] });

  it('pauses all training for an emergency red flag', () => {
    const { lock } = getSafetyStatus(createInput({ painReports: [neckReport] }));
    expect(lock).toMatchObject({ kind: 'emergency', until: null, reason: { overrideKey: null } });
  });

  it('stays paused when the report is resolved without an assessment', () => {
    const painReports = [{ ...neckReport, resolvedAt: NOON }];
    expect(getSafetyStatus(createInput({ painReports })).lock?.kind).toBe('emergency');
  });

  it('stays paused when a follow-up replaces the report without an assessment', () => {
    const followUp = createPainReport({
      id: 'followUp',
      area: 'neck',
      score: 0,
      replacedReportIds: ['pain'],
    });
    expect(getSafetyStatus(createInput({ painReports: [neckReport, followUp] })).lock?.kind).toBe(
      'emergency',
    );
  });

  it('keeps the area’s exercises removed after the assessment', () => {
    const status = getSafetyStatus(
      createInput({ painReports: [{ ...neckReport, assessedAt: NOON }] }),
    );
    expect(status).toMatchObject({
      lock: null,
      painRestrictions: [{ area: 'neck', action: 'remove', hasRedFlag: true }],
    });
  });

  it('does not pause training for a same-day red flag', () => {
    const painReports = [createPainReport({ redFlags: ['deformity'] })];
    expect(getSafetyStatus(createInput({ painReports })).lock).toBeNull();
  });

  it.each(['chestPain', 'palpitations', 'fainting', 'severeBreathlessness', 'heatCollapse'])(
    'stays paused after %s has ended without an assessment',
    (symptom) => {
      const illnessReports = [createIllnessReport({ symptoms: [symptom], endedAt: NOON })];
      expect(
        getSafetyStatus(createInput({ illnessReports, now: getCaseInstant(9) })).lock?.kind,
      ).toBe('emergency');
    },
  );

  it('becomes an illness pause after the assessment while symptoms last', () => {
    const illnessReports = [createIllnessReport({ symptoms: ['palpitations'], assessedAt: NOON })];
    expect(getSafetyStatus(createInput({ illnessReports })).lock?.kind).toBe('illness');
  });
});

describe('illness', () => {
  it('pauses with no end and no override while a fever lasts', () => {
    const { lock } = getSafetyStatus(createInput({ illnessReports: [createIllnessReport()] }));
    expect(lock).toMatchObject({ kind: 'illness', until: null, reason: { overrideKey: null } });
  });

  it.each([
    [['fever'], 1],
    [['chestyCough', 'runnyNose'], 1],
    [['unknownSymptom'], 1],
    [['vomiting'], 2],
    [['fever', 'diarrhoea'], 2],
  ])('after %j ends, pauses for %i more days', (symptoms, dayCount) => {
    const illnessReports = [createIllnessReport({ symptoms, endedAt: NOON })];
    expect(getSafetyStatus(createInput({ illnessReports })).lock?.until).toBe(
      getCaseInstant(dayCount, '12:00').toISOString(),
    );
  });

  it('stays paused one minute before the end', () => {
    const illnessReports = [createIllnessReport({ endedAt: NOON })];
    expect(
      getSafetyStatus(createInput({ illnessReports, now: getCaseInstant(1, '11:59') })).lock?.kind,
    ).toBe('illness');
  });

  it('resumes at the end of the pause', () => {
    const illnessReports = [createIllnessReport({ endedAt: NOON })];
    expect(
      getSafetyStatus(createInput({ illnessReports, now: getCaseInstant(1, '12:00') })).lock,
    ).toBeNull();
  });

  it('takes the later end of two reports', () => {
    const illnessReports = [
      createIllnessReport({ id: 'stomach', symptoms: ['vomiting'], endedAt: NOON }),
      createIllnessReport({ endedAt: NOON }),
    ];
    expect(getSafetyStatus(createInput({ illnessReports })).lock?.until).toBe(
      getCaseInstant(2, '12:00').toISOString(),
    );
  });

  it('has no end when a stale phone ends only the report that it holds', () => {
    const illnessReports = [
      createIllnessReport({ endedAt: NOON }),
      createIllnessReport({ id: 'relapse' }),
    ];
    expect(getSafetyStatus(createInput({ illnessReports })).lock).toMatchObject({
      kind: 'illness',
      until: null,
    });
  });

  it('counts from the report when a slow clock dated the end before it', () => {
    const illnessReports = [createIllnessReport({ endedAt: getCaseInstant(-5).toISOString() })];
    expect(getSafetyStatus(createInput({ illnessReports })).lock?.until).toBe(
      getCaseInstant(1, '07:00').toISOString(),
    );
  });

  it('offers the recovery version for a head cold', () => {
    const illnessReports = [createIllnessReport({ symptoms: ['runnyNose', 'soreThroat'] })];
    expect(getSafetyStatus(createInput({ illnessReports }))).toMatchObject({
      lock: null,
      recoveryOffer: { code: 'safety.headCold' },
    });
  });

  it('withdraws the offer when the cold ends', () => {
    const illnessReports = [createIllnessReport({ symptoms: ['runnyNose'], endedAt: NOON })];
    expect(getSafetyStatus(createInput({ illnessReports })).recoveryOffer).toBeNull();
  });

  it('offers nothing for a head cold during a pause', () => {
    const illnessReports = [
      createIllnessReport({ id: 'cold', symptoms: ['sneezing'] }),
      createIllnessReport(),
    ];
    expect(getSafetyStatus(createInput({ illnessReports })).recoveryOffer).toBeNull();
  });
});

describe('pauses', () => {
  it('run from the injury date while a case is active', () => {
    const headInjuryEvents = createCaseEvents(1, { injuryDate: '2026-10-10' });
    expect(getSafetyStatus(createInput({ headInjuryEvents })).pauses).toEqual([
      { start: '2026-10-10', end: null },
    ]);
  });

  it('end on the day that a case closes', () => {
    const headInjuryEvents = [...createCaseEvents(6), createHeadInjuryEvent('doctorCleared', 21)];
    expect(
      getSafetyStatus(createInput({ headInjuryEvents, now: getCaseInstant(30) })).pauses,
    ).toEqual([{ start: '2026-10-12', end: '2026-11-02' }]);
  });

  it('include the hours after an illness ends', () => {
    const illnessReports = [createIllnessReport({ symptoms: ['vomiting'], endedAt: NOON })];
    expect(
      getSafetyStatus(createInput({ illnessReports, now: getCaseInstant(30) })).pauses,
    ).toEqual([{ start: '2026-10-12', end: '2026-10-14' }]);
  });

  it('end when an emergency is assessed', () => {
    const assessedAt = getCaseInstant(3).toISOString();
    const painReports = [createPainReport({ redFlags: ['coldLimb'], assessedAt })];
    expect(getSafetyStatus(createInput({ painReports, now: getCaseInstant(30) })).pauses).toEqual([
      { start: '2026-10-12', end: '2026-10-15' },
    ]);
  });

  it('leave out a head cold and pain that is no emergency', () => {
    const input = createInput({
      illnessReports: [createIllnessReport({ symptoms: ['sneezing'] })],
      painReports: [createPainReport({ redFlags: ['deformity'] })],
    });
    expect(getSafetyStatus(input).pauses).toEqual([]);
  });
});
