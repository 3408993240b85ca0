import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { type ImportSource, previewImport } from '@/services/api/fixtureImport';
import type { ImportOptions, ImportPreview } from '@/types/fixtureImport';

import { useCurrentSeason } from './useCurrentSeason';

export interface ImportRequest extends Omit<ImportOptions, 'startDate' | 'endDate'> {
  source: ImportSource;
  includesAllDates?: boolean;
}

export interface LoadedPreview {
  request: ImportRequest;
  preview: ImportPreview;
}

export interface ImportPreviewLoader {
  /** The last preview that loaded. It stays while another loads, or if that one fails. */
  loaded: LoadedPreview | null;
  /** The request that is loading or has failed. */
  lastRequest: ImportRequest | undefined;
  isLoading: boolean;
  error: Error | null;
  loadPreview(request: ImportRequest, onLoaded?: () => void): void;
  clearPreview(): void;
}

/** Loads previews for `teamId`, bounded by the organiser's season unless a request says otherwise. */
export function useImportPreview(teamId: string): ImportPreviewLoader {
  const season = useCurrentSeason();
  const [loaded, setLoaded] = useState<LoadedPreview | null>(null);
  const mutation = useMutation({
    mutationFn: ({ source, includesAllDates, ...options }: ImportRequest) => {
      const bounds = includesAllDates ? null : season;
      const dates = { startDate: bounds?.preseasonStart, endDate: bounds?.seasonEnd };
      return previewImport(teamId, source, { ...options, ...dates });
    },
  });

  return {
    loaded,
    lastRequest: mutation.variables,
    isLoading: mutation.isPending,
    error: mutation.error,
    // A callback given to `mutate` runs for the latest call only, so a slow answer never wins.
    loadPreview: (request, onLoaded) =>
      mutation.mutate(request, {
        onSuccess: (preview) => {
          setLoaded({ request, preview });
          onLoaded?.();
        },
      }),
    clearPreview: () => {
      mutation.reset();
      setLoaded(null);
    },
  };
}
