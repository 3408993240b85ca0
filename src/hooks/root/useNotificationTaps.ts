import { type Href, useRouter } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/services/ServicesContext';

/** Opens the route of a tapped notification, including the one that launched the app. */
export function useNotificationTaps(): void {
  const { notifications } = useServices();
  // The `router` export throws until the first render has finished, which a launching tap precedes.
  const router = useRouter();
  useEffect(
    () => notifications.subscribeToTaps((url) => router.navigate(url as Href)),
    [notifications, router],
  );
}
