import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useJumpTest, type JumpOutcome, type JumpTest } from '@/hooks/checkIn/useJumpTest';

import { JumpSlots } from './JumpSlots';
import { JumpStatusCard } from './JumpStatusCard';

const INSTRUCTIONS = [
  { name: 'hold', icon: 'phone-portrait-outline' },
  { name: 'listen', icon: 'volume-high-outline' },
  { name: 'jump', icon: 'arrow-up' },
] as const;

function JumpActions({ test }: { test: JumpTest }): ReactElement {
  const { t } = useTranslation('checkIn');
  const count = test.jumpsCm.length;
  if (test.isRunning) {
    return <Button label={t('jumps.stop')} variant="secondary" onPress={test.stopJumps} />;
  }
  const idleLabel = count === 0 ? t('jumps.start') : t('jumps.resume');
  return (
    <>
      <Button
        label={test.phase === 'idle' ? idleLabel : t('jumps.retry')}
        onPress={test.startJumps}
      />
      <TextButton
        label={count === 0 ? t('jumps.skip') : t('jumps.continue', { count })}
        onPress={test.finishJumps}
      />
    </>
  );
}

export function JumpStep({ onFinish }: { onFinish: (outcome: JumpOutcome) => void }): ReactElement {
  const { t } = useTranslation('checkIn');
  const test = useJumpTest(onFinish);
  // The sensor stops when the screen locks, and the player does not touch it between jumps.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <Screen footer={<JumpActions test={test} />}>
      <ScreenHeader
        navigation="close"
        caption={t('step', { step: 1 })}
        label={t('label')}
        title={t('jumps.title')}
      />
      <JumpStatusCard phase={test.phase} />
      {(test.phase !== 'idle' || test.jumpsCm.length > 0) && <JumpSlots jumpsCm={test.jumpsCm} />}
      <View className="gap-2 px-1">
        {INSTRUCTIONS.map(({ name, icon }) => (
          <View key={name} className="flex-row gap-2.5">
            <Icon name={icon} size={17} tone="accent" />
            <Text variant="caption" tone="muted" className="flex-1">
              {t(`jumps.instructions.${name}`)}
            </Text>
          </View>
        ))}
      </View>
    </Screen>
  );
}
