import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { Exercise } from '@/domain/programme/types';
import { useSafetyStatus } from '@/hooks/safety/useSafetyStatus';
import { formatBodyAreas } from '@/utils/exerciseText';

export function ExercisePainNotice({ exercise }: { exercise: Exercise }): ReactElement | null {
  const { t } = useTranslation('exerciseDetail');
  const { painRestrictions } = useSafetyStatus();
  const painfulAreas = exercise.bodyAreas.filter((area) =>
    painRestrictions.some((restriction) => restriction.area === area),
  );
  if (painfulAreas.length === 0) return null;
  return (
    <Notice tone="warning" message={t('painNotice', { areas: formatBodyAreas(painfulAreas) })} />
  );
}
