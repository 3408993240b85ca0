import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useImportPreview } from '@/hooks/fixtures/useImportPreview';
import type { Team } from '@/types/records';

import { FileTeamStep } from './FileTeamStep';
import { PreviewStep } from './PreviewStep';
import { SourceStep } from './SourceStep';

interface ImportStepsProps {
  team: Team;
  organisedTeams: Team[];
  onChangeTeam: (teamId: string) => void;
}

/** The source, the choice of team where the file has several, and the preview. */
export function ImportSteps({
  team,
  organisedTeams,
  onChangeTeam,
}: ImportStepsProps): ReactElement {
  const router = useRouter();
  // Held here, so that pasted text is still there after going back from the preview.
  const form = useForm({ defaultValues: { text: '' } });
  const loader = useImportPreview(team.id);
  const guard = useDiscardGuard(form.formState.isDirty || loader.loaded !== null);
  const [isChangingFileTeam, setIsChangingFileTeam] = useState(false);
  const { loaded } = loader;

  function showFixtures(): void {
    guard.allowLeaving();
    router.dismissTo('/fixtures');
  }

  function renderStep(): ReactElement {
    if (loaded === null) {
      return (
        <SourceStep
          team={team}
          organisedTeams={organisedTeams}
          form={form}
          loader={loader}
          onChangeTeam={onChangeTeam}
        />
      );
    }
    const { teams, teamName } = loaded.preview;
    if (isChangingFileTeam || (teamName === null && teams.length > 0)) {
      const showPreview = (): void => setIsChangingFileTeam(false);
      return (
        <FileTeamStep
          team={team}
          loaded={loaded}
          loader={loader}
          onChosen={showPreview}
          onBack={isChangingFileTeam ? showPreview : loader.clearPreview}
        />
      );
    }
    return (
      <PreviewStep
        team={team}
        loaded={loaded}
        loader={loader}
        onChangeFileTeam={() => setIsChangingFileTeam(true)}
        onClose={showFixtures}
      />
    );
  }

  return (
    <>
      {renderStep()}
      <DiscardSheet guard={guard} />
    </>
  );
}
