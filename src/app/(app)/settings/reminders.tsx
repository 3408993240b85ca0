import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReminderSettings } from '@/components/reminders/ReminderSettings';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export default function RemindersRoute(): ReactElement {
  const { t } = useTranslation('reminders');
  return (
    <Screen>
      <ScreenHeader
        navigation="back"
        label={t('label')}
        title={t('title')}
        description={t('description')}
      />
      <ReminderSettings />
    </Screen>
  );
}
