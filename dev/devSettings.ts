import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';

import type { PurchaseOutcome } from './billing.fake';
import type { createFakeMotionSensor } from './motionSensor.fake';

const DEV_SETTINGS_KEY = 'dev/settings';
const DEV_SERVER_PORT = 5080;

/** How the stand-ins behave. The dev panel and the Playwright tests both write this row. */
export interface DevSettings {
  apiUrl: string;
  clockOffsetMilliseconds: number;
  isPanelHidden: boolean;
  purchaseOutcome: PurchaseOutcome;
  motionSensor?: Parameters<typeof createFakeMotionSensor>[0];
}

/** The backend runs on the machine that serves the bundle, so a phone needs no address typed in. */
function getDefaultApiUrl(): string {
  const hostUri = Constants.expoConfig?.hostUri;
  const hostname = hostUri
    ? new URL(`http://${hostUri}`).hostname
    : (globalThis.location?.hostname ?? 'localhost');
  return `http://${hostname}:${DEV_SERVER_PORT}`;
}

export async function loadDevSettings(): Promise<DevSettings> {
  const stored = JSON.parse(
    (await AsyncStorage.getItem(DEV_SETTINGS_KEY)) ?? '{}',
  ) as Partial<DevSettings>;
  return {
    apiUrl: getDefaultApiUrl(),
    clockOffsetMilliseconds: 0,
    isPanelHidden: false,
    purchaseOutcome: 'completed',
    ...stored,
  };
}

export function saveDevSettings(changes: Partial<DevSettings>): Promise<void> {
  return AsyncStorage.mergeItem(DEV_SETTINGS_KEY, JSON.stringify(changes));
}
