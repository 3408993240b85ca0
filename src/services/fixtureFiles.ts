import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';

export const MAX_FILE_MEGABYTES = 2;

/** Opens the system's file picker. Resolves to null if it is dismissed. */
export async function pickFixtureFile(): Promise<DocumentPickerAsset | null> {
  // No type filter: mail and chat apps save CSV and ICS files under many media types.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true, base64: false });
  return assets?.[0] ?? null;
}

export function isFileTooLarge({ size = 0 }: DocumentPickerAsset): boolean {
  return size > MAX_FILE_MEGABYTES * 1024 * 1024;
}
