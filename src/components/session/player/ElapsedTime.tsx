import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import type { SessionWithSets } from '@/domain/session/sessionHistory';
import { calculateActiveSeconds } from '@/domain/session/sessionTotals';
import { useClockValue } from '@/hooks/time/useClockValue';
import { formatDuration } from '@/utils/format';

const POLL_INTERVAL_MS = 500;

export function ElapsedTime({ session, sets }: SessionWithSets): ReactElement {
  const { t } = useTranslation('session');
  const duration = formatDuration(
    useClockValue((now) => calculateActiveSeconds(session, sets, now), POLL_INTERVAL_MS),
  );
  return (
    <Text
      variant="figureSmall"
      tone="muted"
      aria-label={t('player.elapsed', { duration })}
      maxFontSizeMultiplier={1.3}
      className="min-w-11 text-right"
    >
      {duration}
    </Text>
  );
}
