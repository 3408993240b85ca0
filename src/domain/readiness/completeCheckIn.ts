import type { CalendarDate, CheckIn } from '@/types/records';

import { assessReadiness } from './assessReadiness';
import { selectBaseline } from './baseline';
import type { CheckInAnswers } from './types';

interface CheckInInput {
  answers: CheckInAnswers;
  history: CheckIn[];
  date: CalendarDate;
  now: Date;
}

/** Returns the record for `date`. Its id is the date, so a repeat replaces the day's first check-in. */
export function completeCheckIn({ answers, history, date, now }: CheckInInput): CheckIn {
  return {
    id: date,
    date,
    ...answers,
    ...assessReadiness(answers, selectBaseline(history, date)),
    overridden: false,
    recordedAt: now.toISOString(),
  };
}
