import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '@/components/ui/TextButton';

/** Opens the safety guidance, which needs no account. */
export function SafetyAdviceLink(): ReactElement {
  const { t } = useTranslation('auth');
  const router = useRouter();
  return (
    <TextButton
      label={t('safetyLink')}
      icon="medkit"
      tone="muted"
      onPress={() => router.push('/guidance')}
    />
  );
}
