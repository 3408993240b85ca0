import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PromptCard } from '@/components/ui/PromptCard';
import { usePlanAccess } from '@/hooks/subscription/usePlanAccess';
import { useTodayCheckIn } from '@/hooks/checkIn/useTodayCheckIn';

/** Renders nothing once today's check-in is done, or while a parent's approval is outstanding. */
export function CheckInPrompt(): ReactElement | null {
  const { t } = useTranslation('checkIn');
  const router = useRouter();
  const checkIn = useTodayCheckIn();
  const access = usePlanAccess();
  if (checkIn || access === 'awaitingApproval') return null;

  return (
    <PromptCard
      icon="sunny"
      title={t('prompt.title')}
      message={t('prompt.message')}
      onPress={() => router.push('/check-in')}
    />
  );
}
