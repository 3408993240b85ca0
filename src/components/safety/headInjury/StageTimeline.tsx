import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { getStageProgress, type StageProgress } from '@/domain/safety/headInjury/progress';
import type { HeadInjuryCase } from '@/domain/safety/headInjury/types';
import type { CalendarDate } from '@/types/records';
import { joinClassNames } from '@/utils/joinClassNames';

function StageRow({ progress }: { progress: StageProgress }): ReactElement {
  const { t } = useTranslation('safety');
  const { stage, state } = progress;
  const isCurrent = state === 'current';
  const name = t(`stages.${stage}.name`);
  const stateText =
    progress.state === 'upcoming'
      ? t('headInjury.timeline.upcoming', { date: progress.earliestDate })
      : t(`headInjury.timeline.${progress.state}`);

  return (
    <View
      accessible
      role="listitem"
      aria-label={t('headInjury.timeline.row', { stage, name, state: stateText })}
      className="flex-row items-center gap-2.5"
    >
      <View
        className={joinClassNames(
          'min-h-8 min-w-8 items-center justify-center rounded-full',
          isCurrent ? 'bg-text' : 'bg-surface-raised',
        )}
      >
        {state === 'done' ? (
          <Icon name="checkmark" size={17} tone="success" />
        ) : (
          <Text variant="figure" tone={isCurrent ? 'inverse' : 'muted'}>
            {stage}
          </Text>
        )}
      </View>
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <Text
          variant={isCurrent ? 'bodyStrong' : 'body'}
          tone={isCurrent ? 'default' : 'muted'}
          className="max-w-full"
        >
          {name}
        </Text>
        <Text variant="figureSmall" tone="muted">
          {stateText}
        </Text>
      </View>
    </View>
  );
}

interface StageTimelineProps {
  injuryCase: HeadInjuryCase;
  today: CalendarDate;
}

export function StageTimeline({ injuryCase, today }: StageTimelineProps): ReactElement {
  const { t } = useTranslation('safety');
  return (
    <>
      <Card role="list" className="gap-2">
        {getStageProgress(injuryCase, today).map((progress) => (
          <StageRow key={progress.stage} progress={progress} />
        ))}
      </Card>
      <Text variant="caption" tone="muted" className="px-1">
        {t('headInjury.timeline.note')} {t(`timelines.${injuryCase.timeline.id}`)}
      </Text>
    </>
  );
}
