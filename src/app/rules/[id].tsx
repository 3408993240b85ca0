import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RuleSources } from '@/components/coaching/RuleSources';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { UnavailableScreen } from '@/components/ui/UnavailableScreen';
import { findRule } from '@/domain/coaching/rules';
import { getRuleText } from '@/utils/ruleText';

export default function RuleRoute(): ReactElement {
  const { t } = useTranslation(['coaching', 'common']);
  const { id } = useLocalSearchParams<{ id: string }>();
  const router = useRouter();
  const rule = findRule(id);
  // Returns to the list where it is below this screen, and replaces this screen otherwise.
  const listAction = { label: t('allRules'), onPress: () => router.dismissTo('/rules') };

  if (!rule) {
    return (
      <UnavailableScreen
        navigation="back"
        headerTitle={t('list.title')}
        icon="book"
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={listAction}
      />
    );
  }
  return (
    <Screen>
      <ScreenHeader
        navigation="back"
        label={t(`areas.${rule.area}`)}
        title={getRuleText(rule.id, 'title')}
      />
      <Card variant="accent">
        <Text>{getRuleText(rule.id, 'text')}</Text>
      </Card>
      <RuleSources sources={rule.sources} />
      <Text variant="caption" tone="muted" className="px-1">
        {t('common:disclaimer')}
      </Text>
      <TextButton {...listAction} icon="list" />
    </Screen>
  );
}
