import type { components } from '@/types/api.generated';
import type { Account } from '@/types/records';

import { apiClient } from './client';

export type AccountUpdate = components['schemas']['AccountUpdate'];

export async function putAccount(details: AccountUpdate): Promise<Account> {
  return (await apiClient.put<Account>('/account', details)).data;
}

export async function deleteAccount(): Promise<void> {
  await apiClient.delete('/account');
}

export async function requestParentApproval(parentEmail: string): Promise<Account> {
  return (await apiClient.post<Account>('/parent/request', { parentEmail })).data;
}

export async function submitReceipt(receipt: string): Promise<Account> {
  return (await apiClient.post<Account>('/entitlements', { receipt })).data;
}
