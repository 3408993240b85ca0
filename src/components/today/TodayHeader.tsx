import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReadinessChip } from '@/components/checkIn/ReadinessChip';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useToday } from '@/hooks/time/useToday';
import { formatDate } from '@/utils/formatDate';

export function TodayHeader(): ReactElement {
  const { t } = useTranslation('today');
  const router = useRouter();
  const today = useToday();
  return (
    <ScreenHeader
      label={formatDate(today, 'longDate')}
      title={t('title')}
      actions={
        <>
          <ReadinessChip />
          <IconButton
            icon="person"
            label={t('settings')}
            onPress={() => router.push('/settings')}
          />
        </>
      }
    />
  );
}
