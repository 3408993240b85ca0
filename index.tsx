import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { NativeDatePicker } from '@/components/root/NativeDatePicker';
import { unavailableBilling } from '@/services/billing';
import { systemClock } from '@/services/clock';
import { startCrashReports } from '@/services/crashReports';
import { createDeviceNotifications } from '@/services/deviceNotifications';
import { deviceMotionSensor } from '@/services/motionSensor';
import { type Services, ServicesContext } from '@/services/ServicesContext';
import { shareDeviceFile } from '@/services/shareFile';
import { secureTokenStorage } from '@/services/tokenStorage';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built.');

startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);

const routes = require.context('./src/app');
const services: Services = {
  apiUrl,
  clock: systemClock,
  billing: unavailableBilling,
  motionSensor: deviceMotionSensor,
  tokenStorage: secureTokenStorage,
  notifications: createDeviceNotifications(),
  shareFile: shareDeviceFile,
  DatePicker: NativeDatePicker,
};

function App(): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}

registerRootComponent(App);
