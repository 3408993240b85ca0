import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';

export function Disclaimer(): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="caption" tone="muted" className="mt-auto px-1 pt-2 text-center">
      {t('disclaimer')}
    </Text>
  );
}
