import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CheckInReminderOffer } from '@/components/reminders/CheckInReminderOffer';
import { TrainingLockCard } from '@/components/safety/TrainingLockCard';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { selectBaseline } from '@/domain/readiness/baseline';
import { useRecords } from '@/hooks/store/useRecords';
import { useRedDay } from '@/hooks/planning/useRedDay';
import { useSafetyStatus } from '@/hooks/safety/useSafetyStatus';
import type { CheckIn } from '@/types/records';

import { DayAdvice } from './DayAdvice';
import { ReadinessSummary } from './ReadinessSummary';
import { SupportOffers } from './SupportOffers';

interface CheckInResultProps {
  checkIn: CheckIn;
  onRedo: () => void;
}

export function CheckInResult({ checkIn, onRedo }: CheckInResultProps): ReactElement {
  const { t } = useTranslation(['checkIn', 'common']);
  const router = useRouter();
  const { lock } = useSafetyStatus();
  const { isRed } = useRedDay();
  const baseline = selectBaseline(useRecords('checkIns'), checkIn.date);

  return (
    <Screen
      footer={
        <Button
          label={t('result.done')}
          variant={isRed ? 'secondary' : 'primary'}
          onPress={() => router.dismissTo('/')}
        />
      }
    >
      <ScreenHeader navigation="close" label={t('label')} title={t('result.title')} />
      {/* The lock comes first, so that a green result cannot be read as permission to train. */}
      {lock && <TrainingLockCard lock={lock} />}
      <ReadinessSummary checkIn={checkIn} baseline={baseline} />
      {!lock && <DayAdvice checkIn={checkIn} />}
      <SupportOffers ratings={checkIn} />
      {!lock && <CheckInReminderOffer />}
      <View className="flex-row flex-wrap justify-center gap-x-6">
        <TextButton label={t('result.redo')} icon="refresh" size="small" onPress={onRedo} />
        <TextButton
          label={t('result.howItWorks')}
          icon="information-circle-outline"
          size="small"
          onPress={() =>
            router.push({ pathname: '/rules/[id]', params: { id: 'readiness.baseline' } })
          }
        />
      </View>
      <Text variant="caption" tone="muted" className="text-center">
        {t('common:disclaimer')}
      </Text>
    </Screen>
  );
}
