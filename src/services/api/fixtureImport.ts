import type { DocumentPickerAsset } from 'expo-document-picker';

import type { ImportConfirmation, ImportOptions, ImportPreview } from '@/types/fixtureImport';

import { apiClient } from './client';

/** Long enough to upload 2 MB on a weak mobile connection. */
const UPLOAD_TIMEOUT_MS = 60_000;

export type ImportSource = { file: DocumentPickerAsset } | { text: string };

function createForm(source: ImportSource, options: ImportOptions): FormData {
  const form = new FormData();
  if ('text' in source) {
    form.append('text', source.text);
  } else {
    // React Native streams a part with a `uri` from disk, which the DOM's types do not allow for.
    // The picker sets `file` in a browser only.
    const { file, uri } = source.file;
    const part = { uri, name: 'fixtures', type: 'application/octet-stream' };
    form.append('file', file ?? (part as unknown as Blob));
  }
  for (const [name, value] of Object.entries(options)) {
    if (value !== null && value !== undefined) form.append(name, String(value));
  }
  return form;
}

export async function previewImport(
  teamId: string,
  source: ImportSource,
  options: ImportOptions,
): Promise<ImportPreview> {
  const response = await apiClient.postForm<ImportPreview>(
    `/teams/${teamId}/fixture-import/preview`,
    createForm(source, options),
    { timeout: UPLOAD_TIMEOUT_MS },
  );
  return response.data;
}

/** Applies all of `confirmation` or none of it. A retry changes nothing. */
export async function confirmImport(
  teamId: string,
  confirmation: ImportConfirmation,
): Promise<void> {
  await apiClient.post(`/teams/${teamId}/fixture-import`, confirmation, {
    timeout: UPLOAD_TIMEOUT_MS,
  });
}
