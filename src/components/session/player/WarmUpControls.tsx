import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { TextButton } from '@/components/ui/TextButton';
import type { WarmUpTimer } from '@/hooks/session/useWarmUpTimer';

export function WarmUpControls({ timer }: { timer: WarmUpTimer }): ReactElement {
  const { t } = useTranslation('session', { keyPrefix: 'warmUp' });
  return (
    <>
      {timer.state.status === 'running' ? (
        <Button label={t('pause')} icon="pause" variant="secondary" onPress={timer.pauseWarmUp} />
      ) : (
        <Button
          label={t(timer.hasStarted ? 'resume' : 'start')}
          icon="play"
          onPress={timer.resumeWarmUp}
        />
      )}
      <TextButton label={t('skip')} tone="muted" className="-mb-2" onPress={timer.finishWarmUp} />
    </>
  );
}
