import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { TimeField } from '@/components/ui/TimeField';
import { useNotificationPermission } from '@/hooks/reminders/useNotificationPermission';
import { useReminderPreferences } from '@/hooks/reminders/useReminderPreferences';

import { NotificationPermissionNotice } from './NotificationPermissionNotice';

/** Offers the morning reminder after a check-in, until the player has accepted or declined it. */
export function CheckInReminderOffer(): ReactElement | null {
  const { t } = useTranslation('reminders');
  const { preferences, hasChosen, updatePreferences } = useReminderPreferences();
  const { permission, requestPermission } = useNotificationPermission();
  const [checkInTime, setCheckInTime] = useState(preferences.checkInTime);
  const [isAccepted, setIsAccepted] = useState(false);

  async function acceptOffer(): Promise<void> {
    await requestPermission();
    updatePreferences({ checkIn: true, checkInTime });
    setIsAccepted(true);
  }

  if (isAccepted && permission !== 'granted') return <NotificationPermissionNotice />;
  if (isAccepted)
    return <Notice tone="success" message={t('offer.confirmed', { time: checkInTime })} />;
  if (hasChosen) return null;

  return (
    <Card className="gap-3">
      <View>
        <Text variant="subheading" role="heading">
          {t('offer.title')}
        </Text>
        <Text tone="muted">{t('offer.message')}</Text>
      </View>
      <TimeField
        label={t('checkIn.time')}
        isLabelHidden
        value={checkInTime}
        onChange={setCheckInTime}
      />
      <View className="flex-row flex-wrap items-center gap-x-4">
        <Button
          label={t('offer.accept')}
          variant="secondary"
          size="small"
          icon="notifications"
          className="grow"
          onPress={() => void acceptOffer()}
        />
        <TextButton
          label={t('offer.decline')}
          tone="muted"
          onPress={() => updatePreferences({ checkIn: false })}
        />
      </View>
    </Card>
  );
}
