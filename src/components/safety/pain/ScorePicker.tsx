import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { getScoreLevel } from '@/domain/safety/pain';
import { playHaptic } from '@/services/haptics';
import { joinClassNames } from '@/utils/joinClassNames';

const SCORE_ROWS = [
  [0, 1, 2, 3],
  [4, 5, 6],
  [7, 8, 9, 10],
];

const LEVEL_STYLES = {
  mild: { tone: 'success', selectedClassName: 'border-success bg-success' },
  moderate: { tone: 'warning', selectedClassName: 'border-warning bg-warning' },
  severe: { tone: 'danger', selectedClassName: 'border-danger bg-danger' },
} as const;

interface ScorePickerProps {
  value: number | null;
  onChange: (score: number) => void;
}

export function ScorePicker({ value, onChange }: ScorePickerProps): ReactElement {
  const { t } = useTranslation('safety');

  function handleSelect(score: number): void {
    playHaptic('selection');
    onChange(score);
  }

  return (
    <View role="radiogroup" aria-label={t('pain.score')} className="gap-3">
      {SCORE_ROWS.map((scores) => {
        const level = getScoreLevel(Math.min(...scores));
        const { tone, selectedClassName } = LEVEL_STYLES[level];
        return (
          <Card key={level} className="gap-2.5">
            <View>
              <Text variant="label" tone={tone}>
                {t(`pain.levels.${level}.name`)}
              </Text>
              <Text>{t(`pain.levels.${level}.description`)}</Text>
            </View>
            <View className="flex-row gap-2">
              {scores.map((score) => (
                <Pressable
                  key={score}
                  role="radio"
                  aria-checked={score === value}
                  aria-label={t('pain.scoreOption', { score })}
                  onPress={() => handleSelect(score)}
                  className={joinClassNames(
                    'min-h-14 flex-1 items-center justify-center rounded-md border-2 border-b-4 active:opacity-70',
                    score === value ? selectedClassName : 'border-border bg-surface-raised',
                  )}
                >
                  <Text variant="figureMedium" tone={score === value ? 'inverse' : 'default'}>
                    {score}
                  </Text>
                </Pressable>
              ))}
            </View>
          </Card>
        );
      })}
    </View>
  );
}
