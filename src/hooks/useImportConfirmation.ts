import { useState } from 'react';

import { createConfirmation, isTicked, type Ticks } from '@/domain/fixtureImport/previewItems';
import { toApiError } from '@/services/api/errors';
import { confirmImport } from '@/services/api/fixtureImport';
import type { ImportChange, ImportPreview } from '@/types/fixtureImport';

import { useSyncedMutation } from './useSyncedMutation';

interface ImportConfirmationOptions {
  teamId: string;
  preview: ImportPreview;
  onSaved: () => void;
  /** Called when the server refuses because the team's list changed after the preview. */
  onOutdated: () => void;
}

interface ImportConfirmationState {
  ticks: Ticks;
  tickedChanges: ImportChange[];
  isSaving: boolean;
  isOutdated: boolean;
  /** Null while `isOutdated`. */
  error: Error | null;
  toggleChange(change: ImportChange): void;
  saveChanges(): void;
}

function isOutdatedError(error: Error | null): boolean {
  return toApiError(error).code === 'fixtures_changed';
}

export function useImportConfirmation({
  teamId,
  preview,
  onSaved,
  onOutdated,
}: ImportConfirmationOptions): ImportConfirmationState {
  const [ticks, setTicks] = useState<Ticks>({});
  const tickedChanges = preview.changes.filter((change) => isTicked(change, ticks));
  const mutation = useSyncedMutation(() =>
    confirmImport(teamId, createConfirmation(preview.listVersion, tickedChanges)),
  );
  const isOutdated = isOutdatedError(mutation.error);

  return {
    ticks,
    tickedChanges,
    isSaving: mutation.isPending,
    isOutdated,
    error: isOutdated ? null : mutation.error,
    toggleChange: (change) =>
      setTicks((current) => ({ ...current, [change.key]: !isTicked(change, current) })),
    saveChanges: () =>
      mutation.mutate(undefined, {
        onSuccess: onSaved,
        onError: (error) => {
          if (isOutdatedError(error)) onOutdated();
        },
      }),
  };
}
