import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RuleRow } from '@/components/coaching/RuleRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { TimeField } from '@/components/ui/TimeField';
import { toLocalInstant } from '@/domain/calendar';
import type { Match } from '@/domain/planning/types';
import { getMatchWarmUp, MATCH_WARM_UP_LEAD_MINUTES } from '@/domain/programme/matchWarmUp';
import { useWarmUpMatch } from '@/hooks/matchWarmUp/useWarmUpMatch';
import type { Profile } from '@/types/records';

import { MatchPainNotice } from './MatchPainNotice';
import { TimedWarmUp } from './TimedWarmUp';
import { WarmUpTimeline } from './WarmUpTimeline';

function NoMatchCard({ nextMatch }: { nextMatch: Match | null }): ReactElement {
  const { t } = useTranslation('matchWarmUp', { keyPrefix: 'noMatch' });
  const router = useRouter();
  const minutes = MATCH_WARM_UP_LEAD_MINUTES;
  return (
    <EmptyState
      icon="american-football"
      title={t('title')}
      message={
        nextMatch
          ? t('nextMatch', { date: nextMatch.date, opponent: nextMatch.opponent, minutes })
          : t('message', { minutes })
      }
      action={{
        label: t('action'),
        variant: 'secondary',
        onPress: () => router.dismissTo('/fixtures'),
      }}
    />
  );
}

export function MatchWarmUp({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation('matchWarmUp');
  const { match, nextMatch, setKickoffTime } = useWarmUpMatch();
  const steps = getMatchWarmUp(profile);
  const kickoffTime = match?.kickoffTime;

  const kickoffField = match && (
    <TimeField
      label={t(kickoffTime ? 'kickoffField.changeLabel' : 'kickoffField.label')}
      hint={t('kickoffField.hint')}
      value={match.kickoffTime}
      onChange={(time) => setKickoffTime(match.id, time)}
    />
  );

  return (
    <Screen>
      <ScreenHeader
        navigation="close"
        caption={kickoffTime ? t('kickoff', { time: kickoffTime }) : undefined}
        label={match ? t('matchLabel', { opponent: match.opponent }) : t('label')}
        title={t('title')}
      />
      {match ? <MatchPainNotice /> : <NoMatchCard nextMatch={nextMatch} />}
      {match && !kickoffTime && (
        <EmptyState
          icon="time"
          tone="accent"
          title={t('kickoffField.title')}
          message={t('kickoffField.message')}
        >
          {kickoffField}
        </EmptyState>
      )}
      {match && kickoffTime ? (
        <>
          <TimedWarmUp
            key={kickoffTime}
            steps={steps}
            kickoff={toLocalInstant(match.date, kickoffTime)}
          />
          {kickoffField}
        </>
      ) : (
        <WarmUpTimeline steps={steps} />
      )}
      <ListGroup>
        <RuleRow ruleId="programme.matchWarmUp" />
      </ListGroup>
    </Screen>
  );
}
