import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { useSafetyStatus } from '@/hooks/safety/useSafetyStatus';
import { useTodayCheckIn } from '@/hooks/checkIn/useTodayCheckIn';

import { READINESS_STYLES } from './readinessStyles';

/**
 * Today's colour, which opens the result. It renders nothing before the check-in, or under a lock,
 * where green could be read as permission to train.
 */
export function ReadinessChip(): ReactElement | null {
  const { t } = useTranslation('checkIn');
  const router = useRouter();
  const checkIn = useTodayCheckIn();
  const { lock } = useSafetyStatus();
  if (!checkIn || lock) return null;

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
