import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RuleSearch } from '@/components/coaching/RuleSearch';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';

export default function RulesRoute(): ReactElement {
  const { t } = useTranslation(['coaching', 'common']);
  return (
    <Screen>
      <ScreenHeader
        navigation="back"
        label={t('list.label')}
        title={t('list.title')}
        description={t('list.description')}
      />
      <RuleSearch />
      <Text variant="caption" tone="muted" className="px-1">
        {t('common:disclaimer')}
      </Text>
    </Screen>
  );
}
