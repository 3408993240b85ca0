import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { toTimeOfDay } from '@/domain/calendar';
import { useCountdown } from '@/hooks/time/useCountdown';
import { formatDuration } from '@/utils/format';

function Countdown({ deadlineMs }: { deadlineMs: number }): ReactElement {
  const remainingSeconds = useCountdown(deadlineMs);
  return (
    <Text variant="figureHero" role="timer">
      {formatDuration(remainingSeconds)}
    </Text>
  );
}

export function WaitingCard({ startsAt }: { startsAt: Date }): ReactElement {
  const { t } = useTranslation('matchWarmUp');
  // A sleeping phone would miss the cue that starts the warm-up.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <Card variant="accent" className="items-center gap-1">
      <Text variant="label" tone="accent">
        {t('waiting.label')}
      </Text>
      <Countdown deadlineMs={startsAt.getTime()} />
      <Text tone="muted" className="text-center">
        {t('waiting.message', { time: toTimeOfDay(startsAt) })}
      </Text>
    </Card>
  );
}
