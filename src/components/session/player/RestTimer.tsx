import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Pressable, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import { useCountdown } from '@/hooks/time/useCountdown';
import { useCue } from '@/hooks/ui/useCue';
import { useSessionTimer, type SessionTimer } from '@/hooks/session/useSessionTimer';
import { formatDuration } from '@/utils/format';

const EXTENSION_SECONDS = 30;

export function RestTimer({ timer }: { timer: SessionTimer }): ReactElement {
  const { t } = useTranslation('session', { keyPrefix: 'timer' });
  const { extendTimer, stopTimer } = useSessionTimer();
  const playCue = useCue();
  const remainingSeconds = useCountdown(timer.deadlineMs, ({ isLate }) => {
    stopTimer();
    if (isLate) return;
    playCue('timerEnd');
    AccessibilityInfo.announceForAccessibility(t('restOver'));
  });

  return (
    <Card padding="compact" className="flex-row items-center gap-2">
      <ProgressRing progress={remainingSeconds / timer.totalSeconds} label={t('restProgress')} />
      <View role="timer" className="flex-1 pl-1">
        <Text
          variant="figureLarge"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.15}
        >
          {formatDuration(remainingSeconds)}
        </Text>
        <Text variant="label" maxFontSizeMultiplier={1.3}>
          {t('rest')}
        </Text>
      </View>
      <Pressable
        role="button"
        aria-label={t('extend', { seconds: EXTENSION_SECONDS })}
        onPress={() => extendTimer(EXTENSION_SECONDS)}
        className="h-11 justify-center rounded-md bg-surface-raised px-3.5 active:opacity-60"
      >
        <Text variant="figure" maxFontSizeMultiplier={1.3}>
          +{EXTENSION_SECONDS}
        </Text>
      </Pressable>
      <IconButton icon="play-skip-forward" label={t('skipRest')} onPress={stopTimer} />
    </Card>
  );
}
