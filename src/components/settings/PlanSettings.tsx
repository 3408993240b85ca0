import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useProfile } from '@/hooks/account/useProfile';
import { useTeams } from '@/hooks/teams/useTeams';
import { formatMinutes } from '@/utils/format';
import { joinDetails } from '@/utils/joinDetails';

export function PlanSettings(): ReactElement | null {
  const { t } = useTranslation(['settings', 'common']);
  const router = useRouter();
  const profile = useProfile();
  const teamNames = useTeams().map(({ team }) => `${team.clubName} ${team.name}`);
  if (!profile) return null;

  const { positionGroup, lineoutRole, equipment, sessionMinutes, over35 } = profile;
  const hasLineoutRole = lineoutRole !== 'notApplicable' && lineoutRole !== 'neither';
  return (
    <>
      <SectionLabel>{t('sections.plan')}</SectionLabel>
      <ListGroup>
        <ListRow
          icon="shirt"
          tone="accent"
          title={t('rows.position')}
          subtitle={joinDetails([
            t(`common:positionGroups.${positionGroup}`),
            hasLineoutRole && t(`lineoutRoles.${lineoutRole}`),
          ])}
          onPress={() => router.push('/settings/position')}
        />
        <ListRow
          icon="timer"
          tone="accent"
          title={t('rows.training')}
          subtitle={joinDetails([
            t(`common:equipment.${equipment}`),
            formatMinutes(sessionMinutes),
            over35 && t('rows.over35'),
          ])}
          onPress={() => router.push('/settings/training')}
        />
        <ListRow
          icon="barbell"
          tone="accent"
          title={t('rows.oneRms')}
          subtitle={t('rows.oneRmsDetail')}
          onPress={() => router.push('/one-rep-maxes')}
        />
      </ListGroup>
      <SectionLabel>{t('sections.rugby')}</SectionLabel>
      <ListGroup>
        <ListRow
          icon="calendar"
          tone="club"
          title={t('rows.season')}
          subtitle={t('rows.seasonDetail')}
          onPress={() => router.push('/settings/season')}
        />
        <ListRow
          icon="people"
          tone="club"
          title={t('rows.teams')}
          subtitle={joinDetails(teamNames) || t('rows.noTeams')}
          onPress={() => router.push('/teams')}
        />
      </ListGroup>
    </>
  );
}
