import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TeamFinder } from '@/components/teams/TeamFinder';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { useOnboarding } from '@/hooks/account/useOnboarding';
import { useTeams } from '@/hooks/teams/useTeams';

import { OnboardingHeader } from './OnboardingHeader';

export function ClubStep(): ReactElement {
  const { t } = useTranslation();
  const { openStep } = useOnboarding();
  const teams = useTeams();
  const hasTeam = teams.length > 0;
  return (
    <Screen
      footer={hasTeam && <Button label={t('actions.continue')} onPress={() => openStep('week')} />}
    >
      <OnboardingHeader step="club" />
      {hasTeam && (
        <ListGroup>
          {teams.map(({ team }) => (
            <ListRow
              key={team.id}
              icon="checkmark"
              tone="success"
              title={team.clubName}
              subtitle={team.name}
            />
          ))}
        </ListGroup>
      )}
      <TeamFinder isSkippable={!hasTeam} onDone={() => openStep('week')} />
    </Screen>
  );
}
