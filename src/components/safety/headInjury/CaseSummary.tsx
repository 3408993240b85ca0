import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import type { HeadInjuryCase } from '@/domain/safety/headInjury/types';
import { formatDate } from '@/utils/formatDate';
import { getCaseFacts, getCaseLog } from '@/utils/headInjurySummary';

export function CaseSummary({ injuryCase }: { injuryCase: HeadInjuryCase }): ReactElement {
  const { t } = useTranslation('safety');
  return (
    <>
      <ListGroup>
        {getCaseFacts(injuryCase).map(({ label, value }) => (
          <View
            key={label}
            className="flex-row flex-wrap items-center justify-between gap-x-3 py-3"
          >
            <Text variant="label">{label}</Text>
            <Text variant="bodyStrong" className="max-w-full">
              {value}
            </Text>
          </View>
        ))}
      </ListGroup>
      <SectionLabel>{t('headInjury.summary.log')}</SectionLabel>
      <ListGroup>
        {getCaseLog(injuryCase).map(({ date, day, hasSymptoms, entries }) => (
          <View key={date} className="gap-0.5 py-3">
            <View className="flex-row flex-wrap items-center justify-between gap-x-3">
              <Text variant="label" tone={hasSymptoms ? 'warning' : 'muted'}>
                {t('headInjury.summary.day', { day })}
              </Text>
              <Text variant="figureSmall" tone="muted">
                {formatDate(date, 'shortDate')}
              </Text>
            </View>
            <Text>{entries.join('\n')}</Text>
          </View>
        ))}
      </ListGroup>
      <Text variant="caption" tone="muted" className="px-1">
        {t('headInjury.summary.footnote')}
      </Text>
    </>
  );
}
