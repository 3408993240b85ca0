import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateBadge } from '@/components/ui/DateBadge';
import { ListRow } from '@/components/ui/ListRow';
import type { SessionWithSets } from '@/domain/session/sessionHistory';
import { calculateSessionTotals, toWholeMinutes } from '@/domain/session/sessionTotals';
import { formatMinutes } from '@/utils/format';
import { joinDetails } from '@/utils/joinDetails';
import { getSessionTitle } from '@/utils/sessionText';

/** A past session, which opens its summary. `sets` are that session's own. */
export function SessionHistoryRow({ session, sets }: SessionWithSets): ReactElement {
  const { t } = useTranslation('session');
  const router = useRouter();
  const { durationSeconds, setCount, volumeKg } = calculateSessionTotals(session, sets);
  const details = [
    session.finishedAt ? formatMinutes(toWholeMinutes(durationSeconds)) : t('summary.unfinished'),
    t('history.setCount', { count: setCount }),
    volumeKg > 0 && t('history.volume', { volume: volumeKg }),
  ];

  return (
    <ListRow
      title={getSessionTitle(session.template)}
      subtitle={joinDetails(details)}
      leading={<DateBadge date={session.date} labelStyle="shortWeekday" />}
      onPress={() => router.push({ pathname: '/summary/[id]', params: { id: session.id } })}
    />
  );
}
