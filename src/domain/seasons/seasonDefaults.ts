import {
  addDays,
  countDaysBetween,
  getLaterDate,
  getSaturdayOnOrAfter,
  getWeekStart,
} from '@/domain/calendar';
import type { CalendarDate, Country, DateRange, Season, TrainingNight } from '@/types/records';

export type SeasonSettings = Omit<Season, 'id'>;
type SeasonDates = Pick<Season, 'preseasonStart' | 'seasonStart' | 'seasonEnd' | 'breaks'>;

/** A typical club season. Each `MM-DD` value is the earliest day for the Saturday that it names. */
interface SeasonCalendar {
  firstGame: string;
  lastGame: string;
  hasChristmasBreak: boolean;
}

const NORTHERN_CALENDAR = { firstGame: '09-01', lastGame: '04-24', hasChristmasBreak: true };
const SOUTHERN_CALENDAR = { firstGame: '04-01', lastGame: '08-22', hasChristmasBreak: false };
// Most Canadian clubs play through the summer.
const CANADIAN_CALENDAR = { firstGame: '05-01', lastGame: '09-20', hasChristmasBreak: false };

const CALENDARS_BY_COUNTRY: Partial<Record<Country, SeasonCalendar>> = {
  newZealand: SOUTHERN_CALENDAR,
  australia: SOUTHERN_CALENDAR,
  southAfrica: SOUTHERN_CALENDAR,
  canada: CANADIAN_CALENDAR,
};

const PRESEASON_DAY_COUNT = 56;
const DAYS_IN_52_WEEKS = 364;

const DEFAULT_TRAINING_TIME = '19:00';

const DEFAULT_TRAINING_NIGHTS: TrainingNight[] = [
  { weekday: 1, time: DEFAULT_TRAINING_TIME },
  { weekday: 3, time: DEFAULT_TRAINING_TIME },
];

/** Returns the Monday-to-Sunday fortnight that starts in the week of `date`. */
function createFortnight(date: CalendarDate): DateRange {
  const start = getWeekStart(date);
  return { start, end: addDays(start, 13) };
}

function createSeasonDates(calendar: SeasonCalendar, endYear: number): SeasonDates {
  const startYear = calendar.lastGame < calendar.firstGame ? endYear - 1 : endYear;
  const seasonStart = getSaturdayOnOrAfter(`${startYear}-${calendar.firstGame}`);
  return {
    preseasonStart: getWeekStart(addDays(seasonStart, -PRESEASON_DAY_COUNT)),
    seasonStart,
    seasonEnd: getSaturdayOnOrAfter(`${endYear}-${calendar.lastGame}`),
    breaks: calendar.hasChristmasBreak ? [createFortnight(`${startYear}-12-25`)] : [],
  };
}

/** Returns the usual season of `country` that is under way on `today`, or else the next one. */
export function createDefaultSeason(country: Country, today: CalendarDate): SeasonSettings {
  const calendar = CALENDARS_BY_COUNTRY[country] ?? NORTHERN_CALENDAR;
  const year = Number(today.slice(0, 4));
  const datesEndingThisYear = createSeasonDates(calendar, year);
  return {
    ...(today <= datesEndingThisYear.seasonEnd
      ? datesEndingThisYear
      : createSeasonDates(calendar, year + 1)),
    trainingNights: DEFAULT_TRAINING_NIGHTS,
    unavailableWeekdays: [],
  };
}

/** Returns `previous` moved on by whole 52-week years, until it ends after `today`. Weekdays are kept. */
export function createNextSeason(previous: Season, today: CalendarDate): SeasonSettings {
  const elapsedYearCount = Math.ceil(
    countDaysBetween(previous.seasonEnd, today) / DAYS_IN_52_WEEKS,
  );
  const dayCount = Math.max(elapsedYearCount, 1) * DAYS_IN_52_WEEKS;
  const preseasonStart = addDays(previous.preseasonStart, dayCount);
  return {
    preseasonStart: getLaterDate(preseasonStart, addDays(previous.seasonEnd, 1)),
    seasonStart: addDays(previous.seasonStart, dayCount),
    seasonEnd: addDays(previous.seasonEnd, dayCount),
    breaks: previous.breaks.map(({ start, end }) => ({
      start: addDays(start, dayCount),
      end: addDays(end, dayCount),
    })),
    trainingNights: previous.trainingNights,
    unavailableWeekdays: previous.unavailableWeekdays,
  };
}

/** Returns a fortnight to start a new break from: after `today`, the season's start and every other break. */
export function suggestBreak(season: SeasonDates, today: CalendarDate): DateRange {
  const latestDate = [today, season.seasonStart, ...season.breaks.map(({ end }) => end)].reduce(
    getLaterDate,
  );
  return createFortnight(addDays(latestDate, 14));
}

/** Returns a night for each of `weekdays`. A new one takes the time of the first existing night. */
export function selectTrainingNights(nights: TrainingNight[], weekdays: number[]): TrainingNight[] {
  const time = nights[0]?.time ?? DEFAULT_TRAINING_TIME;
  return weekdays.map(
    (weekday) => nights.find((night) => night.weekday === weekday) ?? { weekday, time },
  );
}
