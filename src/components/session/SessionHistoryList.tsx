import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { Text } from '@/components/ui/Text';
import type { HistoryMonth } from '@/domain/session/sessionHistory';
import { useBottomPadding } from '@/hooks/ui/useBottomPadding';
import { formatDate } from '@/utils/formatDate';

import { SessionHistoryRow } from './SessionHistoryRow';

function MonthSection({ month, sessions }: HistoryMonth): ReactElement {
  const { t } = useTranslation('session');
  return (
    <View className="gap-2 pb-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-1">
        <Text variant="label" role="heading">
          {formatDate(`${month}-01`, 'monthYear')}
        </Text>
        <Text variant="figureSmall" tone="muted">
          {t('history.sessionCount', { count: sessions.length })}
        </Text>
      </View>
      <ListGroup>
        {sessions.map(({ session, sets }) => (
          <SessionHistoryRow key={session.id} session={session} sets={sets} />
        ))}
      </ListGroup>
    </View>
  );
}

/** Virtualised by month, so that many seasons scroll as lightly as one. */
export function SessionHistoryList({ months }: { months: HistoryMonth[] }): ReactElement {
  const { t } = useTranslation('session', { keyPrefix: 'history.empty' });
  const router = useRouter();
  const paddingBottom = useBottomPadding();
  return (
    <FlatList
      data={months}
      keyExtractor={({ month }) => month}
      renderItem={({ item }) => <MonthSection {...item} />}
      contentContainerStyle={{ paddingBottom }}
      initialNumToRender={3}
      windowSize={7}
      ListEmptyComponent={
        <EmptyState
          icon="barbell"
          title={t('title')}
          message={t('message')}
          action={{ label: t('action'), onPress: () => router.dismissTo('/') }}
        />
      }
    />
  );
}
