import {
  ADULT_DATE_OF_BIRTH,
  createAdvance,
  createCaseEvents,
  createHeadInjuryCase,
  createHeadInjuryEvent,
  getCaseInstant,
} from '@test/factories/safety';

import { deriveCases, findCurrentCase } from './deriveCases';

describe('advancing', () => {
  it('opens a case at stage 1', () => {
    expect(createHeadInjuryCase(createCaseEvents(1))).toMatchObject({ stage: 1, closure: null });
  });

  it('refuses stage 2 one minute short of 24 hours', () => {
    const events = [...createCaseEvents(1), ...createAdvance(2, 1, '07:59')];
    expect(createHeadInjuryCase(events).stage).toBe(1);
  });

  it('allows stage 2 after exactly 24 hours', () => {
    const events = [...createCaseEvents(1), ...createAdvance(2, 1, '08:00')];
    expect(createHeadInjuryCase(events).stage).toBe(2);
  });

  it('requires 24 hours in stage 1 when the injury date is earlier', () => {
    const events = [
      ...createCaseEvents(1, { injuryDate: '2026-10-01' }),
      ...createAdvance(2, 0, '23:00'),
    ];
    expect(createHeadInjuryCase(events).stage).toBe(1);
  });

  it('counts minimum days from an earlier injury date', () => {
    const events = [...createCaseEvents(3, { injuryDate: '2026-10-07' }), ...createAdvance(4, 3)];
    expect(createHeadInjuryCase(events).stage).toBe(4);
  });

  it('counts symptom-free days from the opening, not from an earlier injury date', () => {
    const events = [...createCaseEvents(4, { injuryDate: '2026-09-01' }), ...createAdvance(5, 13)];
    expect(createHeadInjuryCase(events).stage).toBe(4);
  });

  it('refuses an advance without a check', () => {
    const events = [...createCaseEvents(1), createHeadInjuryEvent('advanced', 2, { stage: 2 })];
    expect(createHeadInjuryCase(events).stage).toBe(1);
  });

  it('refuses an advance on the previous day’s clear check', () => {
    const events = [
      ...createCaseEvents(1),
      createHeadInjuryEvent('clearCheck', 1),
      createHeadInjuryEvent('advanced', 2, { stage: 2 }),
    ];
    expect(createHeadInjuryCase(events).stage).toBe(1);
  });

  it('refuses an advance that skips a stage', () => {
    const events = [...createCaseEvents(1), ...createAdvance(3, 30)];
    expect(createHeadInjuryCase(events).stage).toBe(1);
  });

  it('counts the same advance from two phones once', () => {
    const events = [...createCaseEvents(2), ...createAdvance(2, 3)];
    expect(createHeadInjuryCase(events).stage).toBe(2);
  });

  it.each([
    [4, 7],
    [5, 14],
    [6, 20],
  ])('refuses stage %i on day %i', (stage, day) => {
    const events = [...createCaseEvents(stage - 1), ...createAdvance(stage, day)];
    expect(createHeadInjuryCase(events).stage).toBe(stage - 1);
  });

  it.each([
    [4, 8],
    [5, 15],
    [6, 21],
  ])('allows stage %i on day %i', (stage, day) => {
    const events = [...createCaseEvents(stage - 1), ...createAdvance(stage, day)];
    expect(createHeadInjuryCase(events).stage).toBe(stage);
  });

  it('ignores an advance dated after now', () => {
    expect(createHeadInjuryCase(createCaseEvents(2), { now: getCaseInstant(0) }).stage).toBe(1);
  });
});

describe('symptoms', () => {
  it.each([
    [1, 1],
    [2, 1],
    [3, 2],
    [4, 3],
    [5, 3],
    [6, 3],
  ])('moves stage %i to stage %i', (stage, expectedStage) => {
    const events = [...createCaseEvents(stage), createHeadInjuryEvent('symptoms', 22)];
    expect(createHeadInjuryCase(events).stage).toBe(expectedStage);
  });

  it('goes back once for two reports on one day', () => {
    const events = [
      ...createCaseEvents(3),
      createHeadInjuryEvent('symptoms', 3, { time: '09:00' }),
      createHeadInjuryEvent('symptoms', 3, { time: '18:00' }),
    ];
    expect(createHeadInjuryCase(events).stage).toBe(2);
  });

  it('goes back twice for reports on two days', () => {
    const events = [
      ...createCaseEvents(3),
      createHeadInjuryEvent('symptoms', 3),
      createHeadInjuryEvent('symptoms', 4),
    ];
    expect(createHeadInjuryCase(events).stage).toBe(1);
  });

  it('restarts the 24 hours of stage 1', () => {
    const events = [
      ...createCaseEvents(1),
      createHeadInjuryEvent('symptoms', 1, { time: '20:00' }),
      ...createAdvance(2, 2, '19:00'),
    ];
    expect(createHeadInjuryCase(events).stage).toBe(1);
  });

  it('ignores a clear check later on a day with symptoms', () => {
    const events = [
      ...createCaseEvents(1),
      createHeadInjuryEvent('symptoms', 1),
      createHeadInjuryEvent('clearCheck', 1, { time: '09:00' }),
    ];
    expect(createHeadInjuryCase(events).lastClearCheckDate).toBeNull();
  });

  it.each([
    [22, 4],
    [23, 5],
  ])(
    'after symptoms on day 9, an advance to stage 5 on day %i leaves stage %i',
    (day, expectedStage) => {
      const events = [
        ...createCaseEvents(4),
        createHeadInjuryEvent('symptoms', 9),
        ...createAdvance(4, 10),
        ...createAdvance(5, day),
      ];
      expect(createHeadInjuryCase(events).stage).toBe(expectedStage);
    },
  );

  it('applies symptoms dated after now', () => {
    const events = [...createCaseEvents(3), createHeadInjuryEvent('symptoms', 9)];
    expect(createHeadInjuryCase(events, { now: getCaseInstant(3) }).stage).toBe(2);
  });
});

describe('closing', () => {
  it('stays active at stage 6 without a clearance', () => {
    expect(createHeadInjuryCase(createCaseEvents(6)).closure).toBeNull();
  });

  it('closes on a doctor’s clearance at stage 6', () => {
    const events = [...createCaseEvents(6), createHeadInjuryEvent('doctorCleared', 21)];
    expect(createHeadInjuryCase(events).closure).toEqual({
      kind: 'doctorCleared',
      date: '2026-11-02',
    });
  });

  it('refuses a clearance at stage 5', () => {
    const events = [...createCaseEvents(5), createHeadInjuryEvent('doctorCleared', 15)];
    expect(createHeadInjuryCase(events).closure).toBeNull();
  });

  it.each(['doctorCleared', 'ruledOut'] as const)(
    'refuses %s without a clear check that day',
    (kind) => {
      const events = [...createCaseEvents(6), createHeadInjuryEvent(kind, 22)];
      expect(createHeadInjuryCase(events).closure).toBeNull();
    },
  );

  it('closes at stage 1 when a doctor rules concussion out', () => {
    const events = [
      ...createCaseEvents(1),
      createHeadInjuryEvent('clearCheck', 0),
      createHeadInjuryEvent('ruledOut', 0),
    ];
    expect(createHeadInjuryCase(events).closure).toEqual({ kind: 'ruledOut', date: '2026-10-12' });
  });

  it('ignores a clearance dated after now', () => {
    const events = [
      ...createCaseEvents(6),
      createHeadInjuryEvent('doctorCleared', 21, { time: '12:00' }),
    ];
    expect(createHeadInjuryCase(events, { now: getCaseInstant(21, '11:59') }).closure).toBeNull();
  });

  it('closes when the closure names the earlier symptom report', () => {
    const events = [
      ...createCaseEvents(1),
      createHeadInjuryEvent('symptoms', 0, { id: 'headache' }),
      createHeadInjuryEvent('clearCheck', 2),
      createHeadInjuryEvent('ruledOut', 2, { knownSymptomEventIds: ['headache'] }),
    ];
    expect(createHeadInjuryCase(events).closure?.kind).toBe('ruledOut');
  });

  it('reopens for an earlier symptom report that the closure did not know', () => {
    const events = [
      ...createCaseEvents(1),
      createHeadInjuryEvent('symptoms', 0),
      createHeadInjuryEvent('clearCheck', 2),
      createHeadInjuryEvent('ruledOut', 2),
    ];
    expect(createHeadInjuryCase(events).closure).toBeNull();
  });

  it('reopens at stage 3 for symptoms after a clearance', () => {
    const events = [
      ...createCaseEvents(6),
      createHeadInjuryEvent('doctorCleared', 21),
      createHeadInjuryEvent('symptoms', 22),
    ];
    expect(createHeadInjuryCase(events)).toMatchObject({ stage: 3, closure: null });
  });

  it('stays active when symptoms and a clearance share an instant', () => {
    const events = [
      ...createCaseEvents(6),
      createHeadInjuryEvent('symptoms', 21),
      createHeadInjuryEvent('doctorCleared', 21),
    ];
    expect(createHeadInjuryCase(events).closure).toBeNull();
  });
});

describe('several cases', () => {
  it('derives an active case from events whose opening has not synced', () => {
    const events = [createHeadInjuryEvent('clearCheck', 3)];
    expect(createHeadInjuryCase(events)).toMatchObject({ stage: 1, closure: null });
  });

  it('takes the active case at the lowest stage as current', () => {
    const events = [
      ...createCaseEvents(4),
      createHeadInjuryEvent('opened', 9, { caseId: 'second' }),
    ];
    const cases = deriveCases(events, ADULT_DATE_OF_BIRTH, getCaseInstant(9));
    expect(findCurrentCase(cases)?.id).toBe('second');
  });

  it('has no current case once every case is closed', () => {
    const events = [...createCaseEvents(6), createHeadInjuryEvent('doctorCleared', 21)];
    const cases = deriveCases(events, ADULT_DATE_OF_BIRTH, getCaseInstant(21));
    expect(findCurrentCase(cases)).toBeNull();
  });
});
