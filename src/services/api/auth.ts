import type { components } from '@/types/api.generated';

import { apiClient } from './client';

export type SignIn = components['schemas']['SignIn'];

export async function requestPasscode(email: string): Promise<void> {
  await apiClient.post('/auth/code', { email });
}

export async function verifyPasscode(email: string, code: string): Promise<SignIn> {
  return (await apiClient.post<SignIn>('/auth/verify', { email, code })).data;
}
