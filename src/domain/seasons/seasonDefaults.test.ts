import * as fc from 'fast-check';

import { addDays } from '@/domain/calendar';
import type { Country } from '@/types/records';
import { createSeason, TODAY } from '@test/factories/records';

import {
  createDefaultSeason,
  createNextSeason,
  selectTrainingNights,
  suggestBreak,
} from './seasonDefaults';
import { validateSeason } from './seasonValidation';

describe('createDefaultSeason', () => {
  it('runs from September to April in England, with a Christmas break', () => {
    expect(createDefaultSeason('england', '2026-10-12')).toMatchObject({
      preseasonStart: '2026-07-06',
      seasonStart: '2026-09-05',
      seasonEnd: '2027-04-24',
      breaks: [{ start: '2026-12-21', end: '2027-01-03' }],
    });
  });

  it('returns the season under way for a player who joins in January', () => {
    expect(createDefaultSeason('england', '2027-01-10').seasonStart).toBe('2026-09-05');
  });

  it('runs from April to August in New Zealand, without a break', () => {
    expect(createDefaultSeason('newZealand', '2026-10-12')).toMatchObject({
      seasonStart: '2027-04-03',
      seasonEnd: '2027-08-28',
      breaks: [],
    });
  });

  it('is valid and unfinished on every day, in every calendar', async () => {
    const countries = fc.constantFrom<Country>('england', 'australia', 'canada');

    await fc.assert(
      fc.property(countries, fc.nat(4000), (country, dayCount) => {
        const today = addDays(TODAY, dayCount);
        const season = createDefaultSeason(country, today);
        return validateSeason(season, []).length === 0 && season.seasonEnd >= today;
      }),
      { seed: 80 },
    );
  });
});

describe('createNextSeason', () => {
  it('moves every date on by 52 weeks', () => {
    expect(createNextSeason(createSeason(), '2027-05-01')).toMatchObject({
      preseasonStart: '2027-07-05',
      seasonStart: '2027-09-04',
      seasonEnd: '2028-04-22',
      breaks: [{ start: '2027-12-20', end: '2028-01-02' }],
    });
  });

  it('skips a season that the player missed', () => {
    expect(createNextSeason(createSeason(), '2028-06-01').seasonStart).toBe('2028-09-02');
  });

  it('starts pre-season after a previous season that ran all year', () => {
    const previous = createSeason({ seasonEnd: '2027-07-31' });

    expect(createNextSeason(previous, '2027-08-01').preseasonStart).toBe('2027-08-01');
  });
});

it('suggests a break after the last one', () => {
  expect(suggestBreak(createSeason(), TODAY)).toEqual({ start: '2027-01-11', end: '2027-01-24' });
});

it('gives a new training night the time of the first one', () => {
  expect(selectTrainingNights([{ weekday: 1, time: '19:30' }], [1, 4])).toEqual([
    { weekday: 1, time: '19:30' },
    { weekday: 4, time: '19:30' },
  ]);
});
