import { createPainReport } from '@test/factories/safety';

import {
  getDueFollowUps,
  getInheritedAssessment,
  getPainRestrictions,
  getPainSeverity,
} from './pain';

const RESOLVED_AT = '2026-10-13T08:00:00Z';

describe('getPainSeverity', () => {
  it.each([
    [0, [], 'mild'],
    [3, [], 'mild'],
    [4, [], 'moderate'],
    [6, [], 'moderate'],
    [7, [], 'severe'],
    [10, [], 'severe'],
    [0, ['achillesRupture'], 'sameDay'],
    [0, ['deformity', 'bladderOrBowel'], 'emergency'],
    [0, ['unknownRedFlag'], 'emergency'],
  ])('rates score %i with red flags %j as %s', (score, redFlags, expectedSeverity) => {
    expect(getPainSeverity({ score, redFlags })).toBe(expectedSeverity);
  });
});

describe('getPainRestrictions', () => {
  it('restricts nothing for a score of 3', () => {
    expect(getPainRestrictions([createPainReport({ score: 3 })])).toEqual([]);
  });

  it('swaps for a score of 4', () => {
    expect(getPainRestrictions([createPainReport({ score: 4 })])).toEqual([
      { reportId: 'pain', area: 'knee', score: 4, action: 'swap', hasRedFlag: false },
    ]);
  });

  it('removes for a score of 7', () => {
    expect(getPainRestrictions([createPainReport({ score: 7 })])).toMatchObject([
      { action: 'remove', hasRedFlag: false },
    ]);
  });

  it('removes for a red flag at a score of 0', () => {
    const report = createPainReport({ score: 0, redFlags: ['lockingOrGivingWay'] });
    expect(getPainRestrictions([report])).toMatchObject([{ action: 'remove', hasRedFlag: true }]);
  });

  it('restricts nothing once the report is resolved', () => {
    expect(getPainRestrictions([createPainReport({ resolvedAt: RESOLVED_AT })])).toEqual([]);
  });

  it('takes a follow-up in place of the report that it replaces', () => {
    const reports = [
      createPainReport({ score: 8 }),
      createPainReport({ id: 'followUp', score: 5, replacedReportIds: ['pain'] }),
    ];
    expect(getPainRestrictions(reports)).toMatchObject([{ reportId: 'followUp', action: 'swap' }]);
  });

  it('keeps a red flag when a stale phone resolves the earlier report', () => {
    const reports = [
      createPainReport({ resolvedAt: RESOLVED_AT }),
      createPainReport({ id: 'redFlag', redFlags: ['deformity'], replacedReportIds: ['pain'] }),
    ];
    expect(getPainRestrictions(reports)).toMatchObject([{ reportId: 'redFlag', hasRedFlag: true }]);
  });

  it('keeps a red flag when a stale phone follows up the earlier report', () => {
    const reports = [
      createPainReport(),
      createPainReport({ id: 'redFlag', redFlags: ['deformity'], replacedReportIds: ['pain'] }),
      createPainReport({ id: 'stale', score: 1, replacedReportIds: ['pain'] }),
    ];
    expect(getPainRestrictions(reports)).toMatchObject([{ reportId: 'redFlag', hasRedFlag: true }]);
  });
});

describe('getDueFollowUps', () => {
  it('asks nothing on the day of the report', () => {
    expect(getDueFollowUps([createPainReport()], '2026-10-12')).toEqual([]);
  });

  it('asks again from the next day', () => {
    expect(getDueFollowUps([createPainReport()], '2026-10-13')).toMatchObject([{ id: 'pain' }]);
  });

  it('asks nothing about pain that does not change the plan', () => {
    expect(getDueFollowUps([createPainReport({ score: 2 })], '2026-10-13')).toEqual([]);
  });
});

describe('getInheritedAssessment', () => {
  const assessedReport = createPainReport({
    redFlags: ['neckImpact'],
    assessedAt: '2026-10-12T18:00:00Z',
  });

  it('keeps the assessment for the same red flags', () => {
    expect(getInheritedAssessment(['neckImpact'], assessedReport)).toBe('2026-10-12T18:00:00Z');
  });

  it('needs a new assessment for a new red flag', () => {
    expect(getInheritedAssessment(['neckImpact', 'spinalSigns'], assessedReport)).toBeNull();
  });

  it('has none for a first report', () => {
    expect(getInheritedAssessment(['neckImpact'], undefined)).toBeNull();
  });
});
