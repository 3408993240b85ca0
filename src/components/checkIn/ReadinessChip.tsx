import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { useTodayCheckIn } from '@/hooks/useTodayCheckIn';

import { READINESS_STYLES } from './readinessStyles';

/** Today's colour, which opens the result. It renders nothing before the check-in. */
export function ReadinessChip(): ReactElement | null {
  const { t } = useTranslation('checkIn');
  const router = useRouter();
  const checkIn = useTodayCheckIn();
  if (!checkIn) return null;

  const colour = t(`colours.${checkIn.colour}`);
  return (
    <Chip
      {...READINESS_STYLES[checkIn.colour]}
      label={colour}
      aria-label={t('chip', { colour })}
      onPress={() => router.push('/check-in')}
    />
  );
}
