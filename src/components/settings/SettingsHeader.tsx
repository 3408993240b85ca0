import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function SettingsHeader(props: { title: string; description?: string }): ReactElement {
  const { t } = useTranslation('settings');
  return <ScreenHeader navigation="back" fallbackHref="/settings" label={t('title')} {...props} />;
}
