import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TeamErrorNotice } from '@/components/teams/TeamErrorNotice';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FigureTiles } from '@/components/ui/FigureTiles';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useImportConfirmation } from '@/hooks/fixtures/useImportConfirmation';
import type { ImportPreviewLoader, LoadedPreview } from '@/hooks/fixtures/useImportPreview';
import { playHaptic } from '@/services/haptics';
import { showToast } from '@/store/toastStore';
import type { Team } from '@/types/records';
import { formatTeamName } from '@/utils/teamText';

import { PreviewErrorNotice } from './PreviewErrorNotice';
import { PreviewList } from './PreviewList';
import { PreviewOptions } from './PreviewOptions';

const COUNTED_KINDS = ['added', 'changed', 'removed'] as const;

interface PreviewStepProps {
  team: Team;
  loaded: LoadedPreview;
  loader: ImportPreviewLoader;
  onChangeFileTeam: () => void;
  onClose: () => void;
}

export function PreviewStep({
  team,
  loaded,
  loader,
  onChangeFileTeam,
  onClose,
}: PreviewStepProps): ReactElement {
  const { t } = useTranslation(['fixtureImport', 'common']);
  const { request, preview } = loaded;
  const confirmation = useImportConfirmation({
    teamId: team.id,
    preview,
    onSaved: () => {
      playHaptic('success');
      showToast({ message: t('preview.saved') });
      onClose();
    },
    onOutdated: () => loader.loadPreview(request),
  });
  const { tickedChanges } = confirmation;
  const isEmpty = preview.changes.length === 0;
  const isUpToDate =
    tickedChanges.length === 0 &&
    preview.changes.some(({ kind }) => kind === 'unchanged') &&
    !preview.changes.some(({ isTicked }) => isTicked);
  const onlyAdds = tickedChanges.length > 0 && tickedChanges.every(({ kind }) => kind === 'added');
  const tiles = COUNTED_KINDS.map((kind) => ({
    figure: String(tickedChanges.filter((change) => change.kind === kind).length),
    label: t(`preview.tiles.${kind}`),
  }));

  function renderAction(): ReactElement {
    if (isEmpty) return <Button label={t('preview.startAgain')} onPress={loader.clearPreview} />;
    if (isUpToDate) return <Button label={t('common:actions.done')} onPress={onClose} />;
    return (
      <Button
        label={t(onlyAdds ? 'preview.confirmAdded' : 'preview.confirm', {
          count: tickedChanges.length,
        })}
        disabled={tickedChanges.length === 0}
        isLoading={confirmation.isSaving || loader.isLoading}
        onPress={confirmation.saveChanges}
      />
    );
  }

  const header = (
    <View className="gap-3">
      <ScreenHeader
        navigation="back"
        onNavigate={loader.clearPreview}
        label={formatTeamName(team)}
        title={t('preview.title')}
      />
      {isEmpty && (
        <EmptyState
          icon="search"
          title={t('preview.emptyTitle')}
          message={t(
            preview.outsideSeasonCount > 0
              ? 'preview.outsideSeasonMessage'
              : 'preview.emptyMessage',
          )}
        />
      )}
      {isUpToDate && <Notice tone="success" message={t('preview.upToDate')} />}
      {!isEmpty && !isUpToDate && <FigureTiles tiles={tiles} />}
      <PreviewOptions
        loaded={loaded}
        onChange={(changes) => loader.loadPreview({ ...request, ...changes })}
        onChangeFileTeam={onChangeFileTeam}
      />
    </View>
  );

  return (
    <Screen
      isScrollable={false}
      footer={
        <>
          {confirmation.isOutdated && <Notice tone="warning" message={t('preview.listChanged')} />}
          <TeamErrorNotice error={confirmation.error} />
          <PreviewErrorNotice loader={loader} />
          {renderAction()}
        </>
      }
    >
      <PreviewList
        preview={preview}
        ticks={confirmation.ticks}
        header={header}
        onToggle={confirmation.toggleChange}
      />
    </Screen>
  );
}
