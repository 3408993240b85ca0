import { getCaseDay } from '@/domain/safety/headInjury/progress';
import { DAILY_SYMPTOMS, EMERGENCY_SIGNS } from '@/domain/safety/headInjury/symptoms';
import type { HeadInjuryCase } from '@/domain/safety/headInjury/types';
import { i18n } from '@/locales/i18n';
import type { CalendarDate, HeadInjuryEvent } from '@/types/records';

import { formatDate } from './formatDate';

const t = i18n.getFixedT(null, 'safety');

interface LogDay {
  date: CalendarDate;
  day: number;
  hasSymptoms: boolean;
  entries: string[];
}

/** An id from a newer app version is shown as it is, so that a doctor's summary omits nothing. */
function describeSymptom(symptom: string): string {
  const dailySymptom = DAILY_SYMPTOMS.find((id) => id === symptom);
  if (dailySymptom) return t(`dailySymptoms.${dailySymptom}`);
  const emergencySign = EMERGENCY_SIGNS.find((id) => id === symptom);
  return emergencySign ? t(`emergencySigns.${emergencySign}`) : symptom;
}

function describeEvent({ kind, stage, symptoms }: HeadInjuryEvent): string {
  return t(`headInjury.summary.events.${kind}`, {
    stage,
    symptoms: symptoms.map(describeSymptom).join('; '),
  });
}

export function describeCaseStatus({ closure, stage }: HeadInjuryCase): string {
  return closure
    ? t(`headInjury.summary.${closure.kind}`)
    : t('headInjury.summary.active', { stage, name: t(`stages.${stage}.name`) });
}

export function getCaseFacts(injuryCase: HeadInjuryCase): { label: string; value: string }[] {
  const { injuryDate, lastSymptomDate } = injuryCase;
  return [
    { label: t('headInjury.summary.injury'), value: formatDate(injuryDate, 'fullDate') },
    { label: t('headInjury.summary.status'), value: describeCaseStatus(injuryCase) },
    {
      label: t('headInjury.summary.lastSymptoms'),
      value: lastSymptomDate
        ? formatDate(lastSymptomDate, 'fullDate')
        : t('headInjury.summary.noSymptoms'),
    },
  ];
}

/** Returns the case's events grouped by day, oldest first. */
export function getCaseLog(injuryCase: HeadInjuryCase): LogDay[] {
  const dates = [...new Set(injuryCase.appliedEvents.map(({ date }) => date))];
  return dates.map((date) => {
    const events = injuryCase.appliedEvents.filter((event) => event.date === date);
    return {
      date,
      day: getCaseDay(injuryCase, date),
      hasSymptoms: events.some(({ kind }) => kind === 'symptoms'),
      entries: events.map(describeEvent),
    };
  });
}

/** Returns the dated plain-text summary that a player shares with their doctor. */
export function formatCaseSummary(
  injuryCase: HeadInjuryCase,
  firstName: string | null,
  today: CalendarDate,
): string {
  return [
    firstName
      ? t('headInjury.summary.heading', { name: firstName })
      : t('headInjury.summary.headingWithoutName'),
    t('headInjury.summary.prepared', { date: today }),
    '',
    ...getCaseFacts(injuryCase).map(({ label, value }) => `${label}: ${value}`),
    '',
    ...getCaseLog(injuryCase).map(
      ({ date, day, entries }) =>
        `${t('headInjury.summary.day', { day })}, ${formatDate(date, 'fullDate')}: ${entries.join('. ')}.`,
    ),
    '',
    t('headInjury.summary.footnote'),
  ].join('\n');
}
