import { reloadAppAsync } from 'expo';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { toCalendarDate, toTimeOfDay } from '@/domain/calendar';

import type { Clock } from '@/services/clock';
import { loadDevSettings, saveDevSettings } from '../devSettings';

const HOUR_MS = 3_600_000;
const STEPS = [
  { label: '+1 h', hours: 1 },
  { label: '+1 day', hours: 24 },
  { label: '+7 days', hours: 168 },
];

async function setClockOffset(clockOffsetMilliseconds: number): Promise<void> {
  await saveDevSettings({ clockOffsetMilliseconds });
  await reloadAppAsync();
}

async function advanceClock(hours: number): Promise<void> {
  const { clockOffsetMilliseconds } = await loadDevSettings();
  await setClockOffset(clockOffsetMilliseconds + hours * HOUR_MS);
}

export function ClockSection({ clock }: { clock: Clock }): ReactElement {
  const now = clock.now();
  return (
    <>
      <SectionLabel>{`App clock: ${toCalendarDate(now)} ${toTimeOfDay(now)}`}</SectionLabel>
      <View className="flex-row flex-wrap gap-2">
        {STEPS.map(({ label, hours }) => (
          <Button
            key={label}
            size="small"
            variant="secondary"
            label={label}
            onPress={() => void advanceClock(hours)}
          />
        ))}
        <Button
          size="small"
          variant="secondary"
          label="Reset"
          onPress={() => void setClockOffset(0)}
        />
      </View>
    </>
  );
}
