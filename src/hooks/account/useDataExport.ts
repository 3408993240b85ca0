import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { downloadExport, type ExportKind } from '@/services/api/export';
import { useServices } from '@/services/ServicesContext';

import { useSyncNow } from '@/hooks/sync/useSync';

export function useDataExport(): UseMutationResult<void, Error, ExportKind> {
  const { shareFile } = useServices();
  const syncNow = useSyncNow();
  return useMutation({
    mutationFn: async (kind) => {
      // The server builds the file, so it needs this phone's unsent changes first.
      await syncNow();
      await shareFile(await downloadExport(kind));
    },
  });
}
