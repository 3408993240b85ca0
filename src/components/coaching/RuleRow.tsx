import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { findRule } from '@/domain/coaching/rules';
import { getRuleText } from '@/utils/ruleText';

export function RuleRow({ ruleId }: { ruleId: string }): ReactElement {
  const { t } = useTranslation('coaching');
  const router = useRouter();
  const sourceCount = findRule(ruleId)?.sources.length ?? 0;
  const hasSources = sourceCount > 0;
  return (
    <ListRow
      title={getRuleText(ruleId, 'title')}
      subtitle={hasSources ? t('sourceCount', { count: sourceCount }) : t('judgement.label')}
      icon={hasSources ? 'book' : 'clipboard'}
      tone={hasSources ? 'accent' : 'muted'}
      onPress={() => router.push({ pathname: '/rules/[id]', params: { id: ruleId } })}
    />
  );
}
