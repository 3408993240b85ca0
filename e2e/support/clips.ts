import type { Page } from '@playwright/test';

import { API_URL } from './environment';

/** The default of backend/dev/settings.py. */
const OPERATOR_TOKEN = 'development-operator-token-not-for-production';

/** Records a second of MP4 in the browser, so that the repository holds no video file. */
async function recordClip(page: Page): Promise<Blob> {
  const bytes = await page.evaluate(async () => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 320, height: 180 });
    const context = canvas.getContext('2d');
    const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/mp4' });
    const recording = new Promise<Blob>((resolve) => {
      recorder.ondataavailable = (event) => resolve(event.data);
    });
    recorder.start();
    for (let frameIndex = 0; frameIndex < 10; frameIndex += 1) {
      context.fillStyle = `hsl(120 30% ${20 + frameIndex}%)`;
      context.fillRect(0, 0, canvas.width, canvas.height);
      await new Promise((resolve) => setTimeout(resolve, 100));
    }
    recorder.stop();
    return [...new Uint8Array(await (await recording).arrayBuffer())];
  });
  return new Blob([new Uint8Array(bytes)], { type: 'video/mp4' });
}

/** Uploads a clip as the operator. Clips are shared by all players, so give each test its own exercise. */
export async function uploadClip(page: Page, exerciseId: string) {
  const body = new FormData();
  body.set('exerciseId', exerciseId);
  body.set('file', await recordClip(page), 'clip.mp4');
  const response = await fetch(`${API_URL}/media`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${OPERATOR_TOKEN}` },
    body,
  });
  if (!response.ok)
    throw new Error(`POST /media answered ${response.status}: ${await response.text()}`);
}

/** Makes every clip download fail, while the list of clips still loads. */
export async function blockClipDownloads(page: Page) {
  await page.route(`${API_URL}/media/*`, (route) => route.abort());
}
