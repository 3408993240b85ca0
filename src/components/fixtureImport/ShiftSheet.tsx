import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { shiftKickoff } from '@/domain/fixtureImport/shiftKickoff';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { useShiftText } from '@/hooks/fixtures/useShiftText';
import type { Fixture } from '@/types/records';

const STEP_MINUTES = 15;
const MAX_SHIFT_MINUTES = 6 * 60;

interface ShiftSheetProps {
  /** A game of the preview, whose kick-off already includes `appliedMinutes`. */
  example: Fixture;
  appliedMinutes: number;
  onApply: (shiftMinutes: number) => void;
  onClose: () => void;
}

export function ShiftSheet({
  example,
  appliedMinutes,
  onApply,
  onClose,
}: ShiftSheetProps): ReactElement {
  const { t } = useTranslation('fixtureImport');
  const getShiftText = useShiftText();
  const [minutes, setMinutes] = useState(appliedMinutes);
  useAnnouncement(minutes === appliedMinutes ? undefined : getShiftText(minutes));

  return (
    <Sheet
      visible
      title={t('shift.title')}
      onClose={onClose}
      footer={<Button label={t('shift.apply')} onPress={() => onApply(minutes)} />}
    >
      <Text tone="muted" className="px-1">
        {t('shift.message')}
      </Text>
      <Card className="items-center gap-1">
        <Text variant="label" className="text-center">
          {t('shift.example', { ...example })}
        </Text>
        <View className="w-full flex-row items-center justify-between">
          <IconButton
            icon="remove"
            label={t('shift.stepEarlier', { count: STEP_MINUTES })}
            disabled={minutes <= -MAX_SHIFT_MINUTES}
            onPress={() => setMinutes(minutes - STEP_MINUTES)}
          />
          <Text variant="figureHero" numberOfLines={1} adjustsFontSizeToFit className="shrink">
            {example.kickoffTime && shiftKickoff(example.kickoffTime, minutes - appliedMinutes)}
          </Text>
          <IconButton
            icon="add"
            label={t('shift.stepLater', { count: STEP_MINUTES })}
            disabled={minutes >= MAX_SHIFT_MINUTES}
            onPress={() => setMinutes(minutes + STEP_MINUTES)}
          />
        </View>
        <Text variant="captionStrong" tone={minutes === 0 ? 'muted' : 'accent'}>
          {getShiftText(minutes)}
        </Text>
      </Card>
    </Sheet>
  );
}
