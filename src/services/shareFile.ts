import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface TextFile {
  name: string;
  mimeType: string;
  content: string;
}

export type ShareFile = (file: TextFile) => Promise<void>;

/** The receiving app may still be reading the file when the share sheet closes. */
const DELETION_DELAY_MS = 60_000;

function deleteFile(file: File): void {
  if (file.exists) file.delete();
}

/** Writes the file to the cache directory and opens the system's share sheet on it. */
export async function shareDeviceFile({ name, mimeType, content }: TextFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  await file.write(content);
  try {
    await shareAsync(file.uri, { mimeType });
  } finally {
    // An export holds health data, which must not outlive the account in the cache.
    setTimeout(() => deleteFile(file), DELETION_DELAY_MS);
  }
}
