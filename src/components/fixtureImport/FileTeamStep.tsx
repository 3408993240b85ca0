import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { TextButton } from '@/components/ui/TextButton';
import type { ImportPreviewLoader, LoadedPreview } from '@/hooks/fixtures/useImportPreview';
import type { ImportTeam } from '@/types/fixtureImport';
import type { Team } from '@/types/records';

import { PreviewErrorNotice } from './PreviewErrorNotice';

const SHORT_LIST_LENGTH = 6;

interface FileTeamStepProps {
  team: Team;
  loaded: LoadedPreview;
  loader: ImportPreviewLoader;
  onChosen: () => void;
  onBack: () => void;
}

/** In a club's own list, opponents have far fewer games than the club's teams. */
function listLikelyTeams(teams: ImportTeam[]): ImportTeam[] {
  const mostGames = teams[0]?.gameCount ?? 0;
  return teams.length <= SHORT_LIST_LENGTH
    ? teams
    : teams.filter(({ gameCount }) => gameCount > mostGames / 3);
}

export function FileTeamStep({
  team,
  loaded: { request, preview },
  loader,
  onChosen,
  onBack,
}: FileTeamStepProps): ReactElement {
  const { t } = useTranslation(['fixtureImport', 'common']);
  const [teamName, setTeamName] = useState(preview.teamName);
  const [showsAll, setShowsAll] = useState(false);
  const shownTeams = showsAll ? preview.teams : listLikelyTeams(preview.teams);

  return (
    <Screen
      footer={
        <>
          <PreviewErrorNotice loader={loader} />
          <Button
            label={t('common:actions.continue')}
            disabled={teamName === null}
            isLoading={loader.isLoading}
            onPress={() => loader.loadPreview({ ...request, teamName }, onChosen)}
          />
        </>
      }
    >
      <ScreenHeader
        navigation="back"
        onNavigate={onBack}
        label={t('entry.title')}
        title={t('teams.title')}
        description={t('teams.description', { team: `${team.clubName} ${team.name}` })}
      />
      <ChoiceGroup
        label={t('source.team')}
        isLabelHidden
        options={shownTeams.map(({ name, gameCount }) => ({
          value: name,
          label: name,
          description: t('teams.gameCount', { count: gameCount }),
        }))}
        value={teamName}
        onChange={setTeamName}
      />
      {shownTeams.length < preview.teams.length && (
        <TextButton
          label={t('teams.showAll', { count: preview.teams.length })}
          onPress={() => setShowsAll(true)}
          className="self-center"
        />
      )}
    </Screen>
  );
}
