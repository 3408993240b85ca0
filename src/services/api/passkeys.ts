import type { components } from '@/types/api.generated';

import type { SignIn } from './auth';
import { apiClient } from './client';

type Schemas = components['schemas'];

export type Passkey = Schemas['Passkey'];

export async function listPasskeys(): Promise<Passkey[]> {
  return (await apiClient.get<Schemas['PasskeyList']>('/passkeys')).data.passkeys;
}

export async function deletePasskey(id: string): Promise<void> {
  await apiClient.delete(`/passkeys/${id}`);
}

export async function createRegistrationTicket(): Promise<string> {
  return (await apiClient.post<Schemas['RegistrationTicket']>('/passkeys/tickets')).data.ticket;
}

export async function exchangePasskeyCode(code: string, codeVerifier: string): Promise<SignIn> {
  return (await apiClient.post<SignIn>('/auth/passkey', { code, codeVerifier })).data;
}
