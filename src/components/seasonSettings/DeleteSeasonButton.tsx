import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { TextButton } from '@/components/ui/TextButton';
import { hasSeasonBegun } from '@/domain/seasons/seasonList';
import { useRecordActions, useRecords } from '@/hooks/store/useRecords';
import { useToday } from '@/hooks/time/useToday';

interface DeleteSeasonButtonProps {
  seasonId: string;
  onDeleted: () => void;
}

/** Renders nothing for a season that has begun, or for the player's only season. */
export function DeleteSeasonButton({
  seasonId,
  onDeleted,
}: DeleteSeasonButtonProps): ReactElement | null {
  const { t } = useTranslation(['teams', 'common']);
  const today = useToday();
  const seasons = useRecords('seasons');
  const { deleteRecord } = useRecordActions();
  const [isConfirming, setIsConfirming] = useState(false);
  const season = seasons.find(({ id }) => id === seasonId);
  if (!season || seasons.length === 1 || hasSeasonBegun(season, today)) return null;

  return (
    <>
      <TextButton
        label={t('season.delete')}
        icon="trash-outline"
        tone="danger"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        isDestructive
        title={t('season.deleteTitle')}
        message={t('season.deleteMessage')}
        confirmLabel={t('common:actions.delete')}
        onConfirm={() => {
          setIsConfirming(false);
          deleteRecord('seasons', season);
          onDeleted();
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
