import { useMemo } from 'react';

import { groupHistoryByMonth, type HistoryMonth } from '@/domain/session/sessionHistory';

import { useAllRecords } from '@/hooks/store/useRecords';

export function useSessionHistory(): { months: HistoryMonth[]; isLoading: boolean } {
  const sessions = useAllRecords('sessions');
  const sets = useAllRecords('sets');
  return {
    months: useMemo(
      () => groupHistoryByMonth(sessions.records, sets.records),
      [sessions.records, sets.records],
    ),
    isLoading: sessions.isLoading || sets.isLoading,
  };
}
