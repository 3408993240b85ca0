import type { Country, HeadInjuryEvent } from '@/types/records';
import {
  ADULT_DATE_OF_BIRTH,
  createCaseEvents,
  createHeadInjuryCase,
  createHeadInjuryEvent,
  getCaseInstant,
} from '@test/factories/safety';

import { deriveCases } from './deriveCases';
import { toTimestamp } from './eventDrafts';
import {
  type CaseAdvice,
  getCaseAdvice,
  getCaseDay,
  getNextAction,
  getStageProgress,
} from './progress';
import type { HeadInjuryCase } from './types';

function getEarliestDays(injuryCase: HeadInjuryCase, today = '2026-10-12'): number[] {
  return getStageProgress(injuryCase, today).flatMap((progress) =>
    progress.state === 'upcoming' ? [getCaseDay(injuryCase, progress.earliestDate)] : [],
  );
}

describe('getStageProgress', () => {
  it.each<[Country, string | null, number[]]>([
    ['england', '2001-05-20', [1, 2, 8, 15, 21]],
    ['england', '2012-05-20', [1, 2, 8, 15, 21]],
    ['scotland', '2012-05-20', [1, 2, 8, 15, 21]],
    ['wales', '2012-05-20', [1, 2, 8, 15, 21]],
    ['ireland', '2006-10-12', [1, 2, 8, 15, 21]],
    ['ireland', '2006-10-13', [1, 2, 8, 15, 23]],
    ['northernIreland', '2006-10-13', [1, 2, 8, 15, 23]],
    ['newZealand', '2007-10-12', [1, 2, 17, 18, 21]],
    ['newZealand', '2007-10-13', [1, 2, 17, 18, 23]],
    ['australia', '2001-05-20', [1, 2, 8, 15, 21]],
    ['southAfrica', '2006-10-13', [1, 2, 8, 15, 23]],
    ['usa', '2006-10-13', [1, 2, 8, 15, 23]],
    ['canada', '2006-10-13', [1, 2, 8, 15, 23]],
    ['other', null, [1, 2, 8, 15, 23]],
  ])('in %s, born %s, starts stages 2 to 6 on days %j', (country, dateOfBirth, expectedDays) => {
    const injuryCase = createHeadInjuryCase(createCaseEvents(1, { country }), { dateOfBirth });
    expect(getEarliestDays(injuryCase)).toEqual(expectedDays);
  });

  it('moves stages 5 and 6 to 14 and 21 days after the last symptoms', () => {
    const injuryCase = createHeadInjuryCase([
      ...createCaseEvents(3),
      createHeadInjuryEvent('symptoms', 4),
    ]);
    expect(getEarliestDays(injuryCase, '2026-10-16')).toEqual([5, 8, 18, 25]);
  });

  it('keeps a day between stages that are all overdue', () => {
    const injuryCase = createHeadInjuryCase(createCaseEvents(3));
    expect(getEarliestDays(injuryCase, '2026-11-11')).toEqual([30, 31, 32]);
  });

  it('marks the stages before the current one as done', () => {
    const progress = getStageProgress(createHeadInjuryCase(createCaseEvents(3)), '2026-10-14');
    expect(progress.map(({ state }) => state)).toEqual([
      'done',
      'done',
      'current',
      'upcoming',
      'upcoming',
      'upcoming',
    ]);
  });
});

describe('getNextAction', () => {
  it.each<[string, string, HeadInjuryEvent[], number]>([
    ['check', 'before the day’s check', createCaseEvents(1), 0],
    [
      'wait',
      'after a clear check within 24 hours',
      [...createCaseEvents(1), createHeadInjuryEvent('clearCheck', 0)],
      0,
    ],
    [
      'advance',
      'after a clear check once the stage is due',
      [...createCaseEvents(1), createHeadInjuryEvent('clearCheck', 1)],
      1,
    ],
    [
      'rest',
      'on a day with symptoms',
      [...createCaseEvents(1), createHeadInjuryEvent('symptoms', 1)],
      1,
    ],
    ['confirmClearance', 'after a clear check at stage 6', createCaseEvents(6), 21],
    ['check', 'on a new day at stage 6', createCaseEvents(6), 22],
  ])('returns %s %s', (expectedAction, _condition, events, day) => {
    const timestamp = toTimestamp(getCaseInstant(day, '09:00'));
    expect(getNextAction(createHeadInjuryCase(events), timestamp)).toBe(expectedAction);
  });
});

describe('getCaseAdvice', () => {
  function getAdvice(events: HeadInjuryEvent[], now: Date): CaseAdvice[] {
    const cases = deriveCases(events, ADULT_DATE_OF_BIRTH, now);
    const injuryCase = createHeadInjuryCase(events.filter(({ caseId }) => caseId === 'case'));
    return getCaseAdvice(injuryCase, cases, toTimestamp(now));
  }

  it('gives the first-24-hours advice on day 0', () => {
    expect(getAdvice(createCaseEvents(1), getCaseInstant(0))).toEqual(['firstDay']);
  });

  it('keeps advising rest just short of 48 hours', () => {
    expect(getAdvice(createCaseEvents(1), getCaseInstant(2, '07:59'))).toEqual([]);
  });

  it('ends the rest advice after 48 hours in stage 1', () => {
    expect(getAdvice(createCaseEvents(1), getCaseInstant(2))).toEqual(['endRest']);
  });

  it('ends the rest advice at once for an injury three days earlier', () => {
    expect(getAdvice(createCaseEvents(1, { injuryDate: '2026-10-09' }), getCaseInstant(0))).toEqual(
      ['endRest'],
    );
  });

  it('prompts a doctor’s visit from day 28', () => {
    expect(getAdvice(createCaseEvents(3), getCaseInstant(28))).toEqual(['persistentSymptoms']);
  });

  it.each([
    [-365, ['repeatInjury']],
    [-366, []],
    [0, []],
  ])('with another case on day %i advises %j', (day, expectedAdvice) => {
    const events = [
      ...createCaseEvents(3),
      createHeadInjuryEvent('opened', day, { caseId: 'other' }),
    ];
    expect(getAdvice(events, getCaseInstant(5))).toEqual(expectedAdvice);
  });

  it('does not count a case in which concussion was ruled out', () => {
    const earlierEvents = (['opened', 'clearCheck', 'ruledOut'] as const).map((kind) =>
      createHeadInjuryEvent(kind, -30, { caseId: 'other' }),
    );
    expect(getAdvice([...earlierEvents, ...createCaseEvents(3)], getCaseInstant(5))).toEqual([]);
  });
});
