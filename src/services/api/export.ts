import type { TextFile } from '@/services/shareFile';

import { apiClient } from './client';

const EXPORTS = {
  everything: { path: '/export', name: 'eighty.json', mimeType: 'application/json' },
  sets: { path: '/export/sets.csv', name: 'eighty-sets.csv', mimeType: 'text/csv' },
  checkIns: { path: '/export/check-ins.csv', name: 'eighty-check-ins.csv', mimeType: 'text/csv' },
};

/** Many seasons of history take longer than the client's default timeout on a slow connection. */
const EXPORT_TIMEOUT_MS = 60_000;

export type ExportKind = keyof typeof EXPORTS;

export async function downloadExport(kind: ExportKind): Promise<TextFile> {
  const { path, name, mimeType } = EXPORTS[kind];
  const { data } = await apiClient.get<string>(path, {
    responseType: 'text',
    timeout: EXPORT_TIMEOUT_MS,
  });
  return { name, mimeType, content: data };
}
