import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { MatchSummary } from '@/components/week/MatchSummary';
import { toTimeOfDay } from '@/domain/calendar';
import type { Match } from '@/domain/planning/types';
import type { TrainingLock } from '@/domain/safety/types';
import { useNow } from '@/hooks/time/useNow';

interface MatchDayCardProps {
  matches: Match[];
  lock: TrainingLock | null;
}

export function MatchDayCard({ matches, lock }: MatchDayCardProps): ReactElement {
  const { t } = useTranslation('today');
  const router = useRouter();
  const time = toTimeOfDay(useNow(60_000));
  const hasKickedOff = matches.every(({ kickoffTime }) => kickoffTime && kickoffTime <= time);
  return (
    <Card variant="match" className="gap-3">
      <Text variant="title" tone="inverse" role="heading">
        {t('match.label')}
      </Text>
      {matches.map((match) => (
        <MatchSummary key={match.id} match={match} isNotCleared={lock?.kind === 'headInjury'} />
      ))}
      {!lock && hasKickedOff && (
        <Button
          label={t('match.reportInjury')}
          icon="medkit"
          variant="secondary"
          onPress={() => router.navigate('/safety')}
        />
      )}
      {!lock && !hasKickedOff && (
        <Button
          label={t('match.warmUp')}
          icon="stopwatch"
          onPress={() => router.push('/match-warm-up')}
        />
      )}
    </Card>
  );
}
