import { useTranslation } from 'react-i18next';

/** Returns the function that words a shift of kick-offs, such as "1 h 30 min later". */
export function useShiftText(): (shiftMinutes: number) => string {
  const { t } = useTranslation('fixtureImport');
  return (shiftMinutes) => {
    if (shiftMinutes === 0) return t('shift.none');
    const hours = Math.floor(Math.abs(shiftMinutes) / 60);
    const minutes = Math.abs(shiftMinutes) % 60;
    const duration = [
      hours > 0 && t('shift.hours', { count: hours }),
      minutes > 0 && t('shift.minutes', { count: minutes }),
    ]
      .filter(Boolean)
      .join(' ');
    return t(shiftMinutes > 0 ? 'shift.later' : 'shift.earlier', { duration });
  };
}
