import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { TimeField } from '@/components/ui/TimeField';
import { Toggle } from '@/components/ui/Toggle';
import {
  HEAD_INJURY_CHECK_TIME,
  LATEST_MORNING_SESSION_TIME,
  WARM_UP_NOTICE_MINUTES,
} from '@/domain/reminders/listDueReminders';
import type { ReminderKind } from '@/domain/reminders/preferences';
import { useReminderPreferences } from '@/hooks/reminders/useReminderPreferences';
import { useSafetyStatus } from '@/hooks/safety/useSafetyStatus';

import { ExactTimingNotice } from './ExactTimingNotice';
import { NotificationPermissionNotice } from './NotificationPermissionNotice';

interface ReminderCardProps {
  kind: ReminderKind;
  icon: IconName;
  description: string;
  /** Shown while the reminder is on. */
  children?: ReactNode;
}

function ReminderCard({ kind, icon, description, children }: ReminderCardProps): ReactElement {
  const { t } = useTranslation('reminders');
  const { preferences, switchReminder } = useReminderPreferences();
  return (
    <Card padding="none" className="px-3.5 py-1">
      <Toggle
        label={t(`${kind}.label`)}
        description={description}
        icon={icon}
        value={preferences[kind]}
        onChange={(isOn) => switchReminder(kind, isOn)}
      />
      {preferences[kind] && children ? <View className="pb-3">{children}</View> : null}
    </Card>
  );
}

export function ReminderSettings(): ReactElement {
  const { t } = useTranslation('reminders');
  const { preferences, updatePreferences } = useReminderPreferences();
  const { lock } = useSafetyStatus();
  const needsPermission =
    preferences.checkIn ||
    preferences.session ||
    preferences.matchWarmUp ||
    (preferences.headInjury && lock?.kind === 'headInjury');

  return (
    <>
      {needsPermission && <NotificationPermissionNotice />}
      <ExactTimingNotice />
      {lock && <Notice icon="pause-circle" message={t('paused')} />}
      <ReminderCard kind="checkIn" icon="sunny" description={t('checkIn.description')}>
        <TimeField
          label={t('checkIn.time')}
          value={preferences.checkInTime}
          onChange={(checkInTime) => updatePreferences({ checkInTime })}
        />
      </ReminderCard>
      <ReminderCard kind="session" icon="barbell" description={t('session.description')}>
        <TimeField
          label={t('session.time')}
          hint={t('session.timeHint', { time: LATEST_MORNING_SESSION_TIME })}
          value={preferences.sessionTime}
          onChange={(sessionTime) => updatePreferences({ sessionTime })}
        />
      </ReminderCard>
      <ReminderCard
        kind="matchWarmUp"
        icon="american-football"
        description={t('matchWarmUp.description', { minutes: WARM_UP_NOTICE_MINUTES })}
      />
      <ReminderCard
        kind="headInjury"
        icon="medkit"
        description={t('headInjury.description', { time: HEAD_INJURY_CHECK_TIME })}
      />
    </>
  );
}
