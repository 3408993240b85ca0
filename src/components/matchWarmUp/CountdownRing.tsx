import type { ReactElement } from 'react';

import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import { useCountdown } from '@/hooks/time/useCountdown';
import { formatDuration } from '@/utils/format';

/** The figure must stay inside the ring, which does not grow with the text size. */
const MAX_FONT_SCALE = 1.1;

interface CountdownRingProps {
  deadlineMs: number;
  totalSeconds: number;
  label: string;
}

/** The only part of a running warm-up that renders every second. */
export function CountdownRing({
  deadlineMs,
  totalSeconds,
  label,
}: CountdownRingProps): ReactElement {
  const remainingSeconds = useCountdown(deadlineMs);
  return (
    <ProgressRing
      progress={remainingSeconds / totalSeconds}
      label={label}
      size={176}
      strokeWidth={10}
    >
      <Text variant="figureHero" role="timer" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatDuration(remainingSeconds)}
      </Text>
    </ProgressRing>
  );
}
