import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SessionHistoryRow } from '@/components/session/SessionHistoryRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { TextButton } from '@/components/ui/TextButton';
import type { SessionWithSets } from '@/domain/session/sessionHistory';

export function RecentSessions({ sessions }: { sessions: SessionWithSets[] }): ReactElement | null {
  const { t } = useTranslation('progress');
  const router = useRouter();
  if (sessions.length === 0) return null;

  return (
    <>
      <SectionLabel>{t('history.title')}</SectionLabel>
      <ListGroup>
        {sessions.map(({ session, sets }) => (
          <SessionHistoryRow key={session.id} session={session} sets={sets} />
        ))}
        <TextButton label={t('history.all')} size="small" onPress={() => router.push('/history')} />
      </ListGroup>
    </>
  );
}
