import type { Account } from '@/types/records';

import { apiClient } from './client';

export interface SignIn {
  token: string;
  account: Account;
}

export async function requestPasscode(email: string): Promise<void> {
  await apiClient.post('/auth/code', { email });
}

export async function verifyPasscode(email: string, code: string): Promise<SignIn> {
  return (await apiClient.post<SignIn>('/auth/verify', { email, code })).data;
}
