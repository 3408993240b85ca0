import type { Instant } from '@/types/records';

import type { SignIn } from './auth';
import { apiClient } from './client';

export interface Passkey {
  id: string;
  name: string;
  createdAt: Instant;
  lastUsedAt: Instant | null;
}

export async function listPasskeys(): Promise<Passkey[]> {
  return (await apiClient.get<{ passkeys: Passkey[] }>('/passkeys')).data.passkeys;
}

export async function deletePasskey(id: string): Promise<void> {
  await apiClient.delete(`/passkeys/${id}`);
}

export async function createRegistrationTicket(): Promise<string> {
  return (await apiClient.post<{ ticket: string }>('/passkeys/tickets')).data.ticket;
}

export async function exchangePasskeyCode(code: string, codeVerifier: string): Promise<SignIn> {
  return (await apiClient.post<SignIn>('/auth/passkey', { code, codeVerifier })).data;
}
