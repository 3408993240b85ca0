import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useSafetyStatus } from '@/hooks/safety/useSafetyStatus';
import { formatBodyAreas } from '@/utils/exerciseText';

/** A match loads every area, so an open pain report warns about the game, not about single steps. */
export function MatchPainNotice(): ReactElement | null {
  const { t } = useTranslation('matchWarmUp');
  const { painRestrictions } = useSafetyStatus();
  if (painRestrictions.length === 0) return null;

  const areas = formatBodyAreas(painRestrictions.map(({ area }) => area));
  return painRestrictions.some(({ action }) => action === 'remove') ? (
    <Notice tone="danger" message={t('seriousPainNotice', { areas })} />
  ) : (
    <Notice tone="warning" message={t('painNotice', { areas })} />
  );
}
