import type { Season } from '@/types/records';
import { createSeason } from '@test/factories/records';

import { validateSeason } from './seasonValidation';

const CHRISTMAS = { start: '2026-12-21', end: '2027-01-03' };

it('accepts a season without a pre-season', () => {
  expect(validateSeason(createSeason({ preseasonStart: '2026-09-05' }), [])).toEqual([]);
});

it.each<[string, string, Partial<Season>]>([
  ['preseasonAfterStart', 'preseasonStart', { preseasonStart: '2026-09-06' }],
  ['preseasonTooLong', 'preseasonStart', { preseasonStart: '2025-07-06' }],
  ['endBeforeStart', 'seasonEnd', { seasonEnd: '2026-04-24' }],
  ['seasonTooLong', 'seasonEnd', { seasonEnd: '2028-04-24' }],
  ['breakEndBeforeStart', 'breaks.0.end', { breaks: [{ start: '2026-12-21', end: '2026-01-03' }] }],
  [
    'breakOutsideSeason',
    'breaks.0.start',
    { breaks: [{ start: '2027-12-21', end: '2028-01-03' }] },
  ],
  ['breaksOverlap', 'breaks.1.start', { breaks: [CHRISTMAS, CHRISTMAS] }],
  ['noDayAvailable', 'unavailableWeekdays', { unavailableWeekdays: [0, 1, 2, 3, 4, 5, 6] }],
])('reports %s at %s', (code, field, overrides) => {
  expect(validateSeason(createSeason(overrides), [])).toEqual([{ field, code }]);
});

it('rejects a pre-season that starts before the previous season ends', () => {
  const nextSeason = createSeason({
    preseasonStart: '2027-04-20',
    seasonStart: '2027-09-04',
    seasonEnd: '2028-04-22',
    breaks: [],
  });

  expect(validateSeason(nextSeason, [createSeason()])).toEqual([
    { field: 'preseasonStart', code: 'overlapsEarlierSeason' },
  ]);
});
