import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { STAGES, TIMELINES } from '@/domain/safety/headInjury/timelines';
import { useGuidanceCountry } from '@/hooks/safety/useGuidanceCountry';

export function StageGuide(): ReactElement {
  const { t } = useTranslation('safety');
  const timeline = TIMELINES[useGuidanceCountry()];
  return (
    <>
      <ListGroup>
        {STAGES.map((stage) => (
          <View key={stage} className="gap-0.5 py-3">
            <Text variant="label">
              {t('guidance.stages.fromDay', { stage, day: timeline.minimumDays[stage] })}
            </Text>
            <Text variant="subheading" role="heading">
              {t(`stages.${stage}.name`)}
            </Text>
            <Text tone="muted">{t(`stages.${stage}.advice`)}</Text>
          </View>
        ))}
      </ListGroup>
      {timeline.youth && <Notice message={t('guidance.stages.youth', timeline.youth)} />}
      <Text variant="caption" tone="muted" className="px-1">
        {t('guidance.stages.note')} {t(`timelines.${timeline.id}`)}
      </Text>
    </>
  );
}
