import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Account } from '@/types/records';
import { createId } from '@/utils/createId';

const DEVICE_ID_KEY = 'device/id';
const ACCOUNT_KEY = 'device/account';

/** Returns the id that breaks ties between two phones' writes, creating it on first use. */
export async function loadDeviceId(): Promise<string> {
  const storedId = await AsyncStorage.getItem(DEVICE_ID_KEY);
  if (storedId !== null) return storedId;
  const deviceId = createId();
  await AsyncStorage.setItem(DEVICE_ID_KEY, deviceId);
  return deviceId;
}

/** Returns the signed-in account as last synced, so that the app opens offline. */
export async function readStoredAccount(): Promise<Account | null> {
  const json = await AsyncStorage.getItem(ACCOUNT_KEY);
  return json === null ? null : (JSON.parse(json) as Account);
}

export function writeStoredAccount(account: Account): Promise<void> {
  return AsyncStorage.setItem(ACCOUNT_KEY, JSON.stringify(account));
}

export function removeStoredAccount(): Promise<void> {
  return AsyncStorage.removeItem(ACCOUNT_KEY);
}
