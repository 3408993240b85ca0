import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { getCaseAdvice, getNextAction } from '@/domain/safety/headInjury/progress';
import type { HeadInjuryCase } from '@/domain/safety/headInjury/types';
import { useHeadInjury } from '@/hooks/safety/useHeadInjury';

import { StageAction } from './StageAction';

export function StageCard({ injuryCase }: { injuryCase: HeadInjuryCase }): ReactElement {
  const { t } = useTranslation('safety');
  const router = useRouter();
  const { cases, timestamp } = useHeadInjury();
  const { stage } = injuryCase;
  const isRestOver = getCaseAdvice(injuryCase, cases, timestamp).includes('endRest');
  const hasCheckedToday = getNextAction(injuryCase, timestamp) !== 'check';

  return (
    <Card variant="strong" className="gap-2.5">
      <View>
        <Text variant="label">{t('headInjury.stage.label', { stage })}</Text>
        <Text variant="heading" role="heading">
          {t(`stages.${stage}.name`)}
        </Text>
      </View>
      <Text>{isRestOver ? t('headInjury.stage.endRest') : t(`stages.${stage}.advice`)}</Text>
      <StageAction injuryCase={injuryCase} />
      {hasCheckedToday && (
        <TextButton
          label={t('headInjury.stage.reportSymptoms')}
          className="-mb-2.5 -mt-1"
          onPress={() => router.push('/head-injury/check')}
        />
      )}
    </Card>
  );
}
