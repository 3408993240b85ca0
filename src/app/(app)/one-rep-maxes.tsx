import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OneRmModeField } from '@/components/account/OneRmModeField';
import { OneRmList } from '@/components/session/OneRmList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useOneRmContext } from '@/hooks/progress/useOneRmContext';

export default function OneRepMaxesRoute(): ReactElement {
  const { t } = useTranslation('session', { keyPrefix: 'oneRm' });
  const { context, isLoading } = useOneRmContext();
  return (
    <Screen>
      <ScreenHeader navigation="back" label={t('label')} title={t('title')} />
      <OneRmModeField />
      {isLoading ? <Skeleton height={56} count={6} /> : <OneRmList context={context} />}
      <Text variant="caption" tone="muted" className="px-1">
        {t('usage')}
      </Text>
    </Screen>
  );
}
