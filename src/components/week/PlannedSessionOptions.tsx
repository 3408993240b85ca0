import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SESSION_LENGTHS } from '@/domain/account/profile';
import type { PlannedSession } from '@/domain/planning/types';
import { usePlanActions } from '@/hooks/planning/usePlanActions';
import type { SessionTemplate, TrainingLocation } from '@/types/records';

const LOCATIONS: TrainingLocation[] = ['gym', 'home'];
const FIXED_LENGTH_TEMPLATES: SessionTemplate[] = ['powerPrimer', 'recovery', 'prehab'];

/** Changes where and for how long this one session is done. */
export function PlannedSessionOptions({ session }: { session: PlannedSession }): ReactElement {
  const { t } = useTranslation(['week', 'common']);
  const { setEquipment, setMinutes } = usePlanActions();
  return (
    <View className="flex-row flex-wrap gap-x-2 gap-y-3">
      <SegmentedControl
        label={t('preview.equipment')}
        className="grow"
        options={LOCATIONS.map((value) => ({ value, label: t(`common:equipment.${value}`) }))}
        value={session.equipment}
        onChange={(equipment) => setEquipment(session, equipment)}
      />
      {!FIXED_LENGTH_TEMPLATES.includes(session.template) && (
        <SegmentedControl
          label={t('preview.length')}
          className="grow"
          options={SESSION_LENGTHS.map((value) => ({ value, label: String(value) }))}
          value={session.minutesLimit}
          onChange={(minutes) => setMinutes(session, minutes)}
        />
      )}
    </View>
  );
}
