import type { TextFile } from '@/services/shareFile';

/** Stands in for the share sheet in a browser. */
export async function downloadBrowserFile({ name, mimeType, content }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
}
