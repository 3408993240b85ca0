import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BodyMap } from '@/components/bodyMap/BodyMap';
import { Card } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import type { Exercise } from '@/domain/programme/types';
import { formatBodyAreas } from '@/utils/exerciseText';

export function ExerciseAreas({ exercise }: { exercise: Exercise }): ReactElement {
  const { t } = useTranslation('exerciseDetail', { keyPrefix: 'areas' });
  const { primaryAreas, bodyAreas } = exercise;
  const supportingAreas = bodyAreas.filter((area) => !primaryAreas.includes(area));
  return (
    <>
      <SectionLabel>{t('title')}</SectionLabel>
      <Card className="gap-3">
        <BodyMap highlightedAreas={primaryAreas} secondaryAreas={supportingAreas} height={210} />
        <View className="gap-0.5 border-t border-border pt-3">
          <Text variant="bodyStrong">{formatBodyAreas(primaryAreas)}</Text>
          <Text variant="caption" tone="muted">
            {t('supporting', { areas: formatBodyAreas(supportingAreas) })}
          </Text>
        </View>
      </Card>
    </>
  );
}
