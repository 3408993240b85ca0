import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import type { JumpPhase } from '@/hooks/checkIn/useJumpTest';

import { JumpFigure } from './JumpFigure';

const PHASE_TONES: Record<JumpPhase, Tone> = {
  idle: 'default',
  countdown: 'default',
  settling: 'default',
  ready: 'accent',
  counted: 'success',
  noJump: 'warning',
  notStill: 'warning',
  outOfRange: 'warning',
};

export function JumpStatusCard({ phase }: { phase: JumpPhase }): ReactElement {
  const { t } = useTranslation('checkIn');
  const title = t(`jumps.phases.${phase}.title`);

  useAnnouncement(phase === 'idle' ? undefined : title);

  return (
    <Card className="grow items-center justify-center">
      <JumpFigure isAirborne={phase === 'ready'} />
      <Text variant="heading" tone={PHASE_TONES[phase]} className="mt-2 text-center">
        {title}
      </Text>
      <Text tone="muted" className="text-center">
        {t(`jumps.phases.${phase}.message`)}
      </Text>
    </Card>
  );
}
