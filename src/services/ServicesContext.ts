import { type ComponentType, createContext, use } from 'react';

import type { Billing } from './billing';
import type { Clock } from './clock';
import type { DatePickerProps } from './datePicker';
import type { MotionSensor } from './motionSensor';
import type { Notifications } from './notifications';
import type { ShareFile } from './shareFile';
import type { TokenStorage } from './tokenStorage';

/** What an entry point hands to the app. */
export interface Services {
  apiUrl: string;
  clock: Clock;
  billing: Billing;
  motionSensor: MotionSensor;
  tokenStorage: TokenStorage;
  notifications: Notifications;
  shareFile: ShareFile;
  DatePicker: ComponentType<DatePickerProps>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (services === null) throw new Error('useServices requires a ServicesContext ancestor.');
  return services;
}
