import { createSeason } from '@test/factories/records';

import { formatSeasonYears } from './seasonList';

it.each([
  ['2026-09-05', '2027-04-24', '2026–27'],
  ['2027-04-03', '2027-08-28', '2027'],
])('names a season from %s to %s "%s"', (seasonStart, seasonEnd, expectedYears) => {
  expect(formatSeasonYears(createSeason({ seasonStart, seasonEnd }))).toBe(expectedYears);
});
