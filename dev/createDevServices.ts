import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';

import type { Services } from '@/services/ServicesContext';

import { createFakeBilling, type FakeBilling } from './billing.fake';
import { TypedDatePicker } from './DatePicker.fake';
import type { DevSettings } from './devSettings';
import { downloadBrowserFile } from './downloadBrowserFile';
import { createFakeMotionSensor } from './motionSensor.fake';
import { createFakeNotifications } from './notifications.fake';
import { plainTokenStorage } from './tokenStorage.fake';

export interface DevServices extends Services {
  billing: FakeBilling;
}

/** Imported on demand, because these modules have no browser implementation. */
async function loadPhoneServices(): Promise<Partial<Omit<Services, 'billing'>>> {
  const { secureTokenStorage } = await import('@/services/tokenStorage');
  const { NativeDatePicker } = await import('@/components/root/NativeDatePicker');
  const { shareDeviceFile } = await import('@/services/shareFile');
  const services = {
    tokenStorage: secureTokenStorage,
    shareFile: shareDeviceFile,
    DatePicker: NativeDatePicker,
  };
  // Expo Go on Android has no notifications and samples motion too slowly to time a jump.
  if (Platform.OS === 'android' && isRunningInExpoGo()) return services;

  const { createDeviceNotifications } = await import('@/services/deviceNotifications');
  const { deviceMotionSensor } = await import('@/services/motionSensor');
  return {
    ...services,
    notifications: createDeviceNotifications(),
    motionSensor: deviceMotionSensor,
  };
}

/** Returns the stand-ins, keeping the real services where they work on a phone. */
export async function createDevServices(settings: DevSettings): Promise<DevServices> {
  const billing = createFakeBilling();
  billing.setPurchaseOutcome(settings.purchaseOutcome);
  return {
    apiUrl: settings.apiUrl,
    clock: { now: () => new Date(Date.now() + settings.clockOffsetMilliseconds) },
    billing,
    motionSensor: createFakeMotionSensor(settings.motionSensor),
    tokenStorage: plainTokenStorage,
    notifications: createFakeNotifications(),
    shareFile: downloadBrowserFile,
    DatePicker: TypedDatePicker,
    ...(Platform.OS === 'web' ? {} : await loadPhoneServices()),
  };
}
