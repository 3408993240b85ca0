import { create } from 'axios';

const TIMEOUT_MS = 15_000;

/** The HTTP client of every API module. Start-up sets its base URL, and sign-in its bearer token. */
export const apiClient = create({ timeout: TIMEOUT_MS });

export function formatBearerHeader(token: string): string {
  return `Bearer ${token}`;
}

export function setApiToken(token: string | null): void {
  apiClient.defaults.headers.common.Authorization =
    token === null ? undefined : formatBearerHeader(token);
}
