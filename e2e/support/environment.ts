import { execFileSync } from 'node:child_process';

/** Several runs can share a machine, each with its own `E2E_PORT`, database and export directory. */
export const APP_PORT = Number(process.env.E2E_PORT ?? 5180);

export const API_PORT = APP_PORT + 1;
export const APP_URL = `http://localhost:${APP_PORT}`;
export const API_URL = `http://localhost:${API_PORT}`;
export const EXPORT_DIRECTORY = process.env.E2E_EXPORT_DIRECTORY ?? 'dev/dist';

/** Monday 08:00 in London, in the first half of the season. */
export const START_TIME = '2026-10-12T08:00:00+01:00';

/** Returns the address of the end-to-end database, on the server that `DATABASE_URL` names. */
export function getDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql:///eighty_dev');
  url.pathname = process.env.E2E_DATABASE_NAME ?? 'eighty_e2e';
  return url.toString();
}

export function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ??
    execFileSync(
      'sh',
      ['-c', 'command -v chromium || command -v chromium-browser || command -v google-chrome'],
      { encoding: 'utf8' },
    ).trim()
  );
}
