import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface TextFile {
  name: string;
  mimeType: string;
  content: string;
}

export type ShareFile = (file: TextFile) => Promise<void>;

/** Writes the file to the cache directory and opens the system's share sheet on it. */
export async function shareDeviceFile({ name, mimeType, content }: TextFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  await file.write(content);
  await shareAsync(file.uri, { mimeType });
}
