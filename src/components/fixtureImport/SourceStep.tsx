import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/form/FormTextField';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SelectField } from '@/components/ui/SelectField';
import type { ImportPreviewLoader } from '@/hooks/fixtures/useImportPreview';
import type { Team } from '@/types/records';
import { formatTeamName } from '@/utils/teamText';

import { FilePickerCard } from './FilePickerCard';
import { PreviewErrorNotice } from './PreviewErrorNotice';

interface SourceStepProps {
  team: Team;
  organisedTeams: Team[];
  form: UseFormReturn<{ text: string }>;
  loader: ImportPreviewLoader;
  onChangeTeam: (teamId: string) => void;
}

export function SourceStep({
  team,
  organisedTeams,
  form,
  loader,
  onChangeTeam,
}: SourceStepProps): ReactElement {
  const { t } = useTranslation('fixtureImport');
  const source = loader.lastRequest?.source;
  const file = source && 'file' in source ? source.file : null;

  function changeTeam(teamId: string): void {
    loader.clearPreview();
    onChangeTeam(teamId);
  }

  const previewText = form.handleSubmit(({ text }) => {
    Keyboard.dismiss();
    loader.loadPreview({ source: { text } });
  });

  return (
    <Screen
      footer={
        <>
          {file === null && <PreviewErrorNotice loader={loader} />}
          <Button
            label={t('source.preview')}
            isLoading={loader.isLoading && file === null}
            onPress={() => void previewText()}
          />
        </>
      }
    >
      <ScreenHeader
        navigation="close"
        fallbackHref="/fixtures"
        label={formatTeamName(team)}
        title={t('entry.title')}
        description={t('source.description')}
      />
      {organisedTeams.length > 1 && (
        <SelectField
          label={t('source.team')}
          options={organisedTeams.map((organisedTeam) => ({
            value: organisedTeam.id,
            label: formatTeamName(organisedTeam),
          }))}
          value={team.id}
          onChange={changeTeam}
        />
      )}
      <FilePickerCard
        loadingName={loader.isLoading && file ? file.name : null}
        onOpen={loader.clearPreview}
        onPick={(pickedFile) => loader.loadPreview({ source: { file: pickedFile } })}
      />
      {file && <PreviewErrorNotice loader={loader} />}
      <FormTextField
        control={form.control}
        name="text"
        rules={{ validate: (text) => text.trim() !== '' || t('source.pasteRequired') }}
        label={t('source.pasteLabel')}
        hint={t('source.pasteHint')}
        placeholder={t('source.pastePlaceholder')}
        multiline
        autoCorrect={false}
        className="mt-2"
      />
    </Screen>
  );
}
