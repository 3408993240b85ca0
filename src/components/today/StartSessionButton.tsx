import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { PlannedSession } from '@/domain/planning/types';
import { useRedDay } from '@/hooks/planning/useRedDay';
import { useStartSession } from '@/hooks/session/useStartSession';

import { RedDayOffer } from './RedDayOffer';

/** Starts today's `session`. On a red day the offers take its place until the player overrides. */
export function StartSessionButton({ session }: { session: PlannedSession }): ReactElement | null {
  const { t } = useTranslation('week');
  const startSession = useStartSession();
  const { isRed } = useRedDay();
  if (session.slots.length === 0) return null;
  if (isRed && session.type !== 'recovery') return <RedDayOffer />;
  return <Button label={t('preview.start')} icon="play" onPress={() => startSession(session)} />;
}
