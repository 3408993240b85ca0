import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';

import { ServicesContext } from '@/services/ServicesContext';

import { createDevServices, type DevServices } from './createDevServices';
import { loadDevSettings } from './devSettings';
import { DevPanel } from './panel/DevPanel';

const routes = require.context('../src/app');

async function loadEnvironment(): Promise<{ services: DevServices; isPanelHidden: boolean }> {
  const settings = await loadDevSettings();
  return { services: await createDevServices(settings), isPanelHidden: settings.isPanelHidden };
}

function DevApp(): ReactElement | null {
  const [environment, setEnvironment] = useState<Awaited<ReturnType<typeof loadEnvironment>>>();
  useEffect(() => void loadEnvironment().then(setEnvironment), []);
  if (environment === undefined) return null;

  return (
    <ServicesContext value={environment.services}>
      <ExpoRoot context={routes} />
      {!environment.isPanelHidden && <DevPanel services={environment.services} />}
    </ServicesContext>
  );
}

registerRootComponent(DevApp);
