import { type Href, router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/services/ServicesContext';

/** Opens the route of a tapped notification, including the one that launched the app. */
export function useNotificationTaps(): void {
  const { notifications } = useServices();
  useEffect(
    () => notifications.subscribeToTaps((url) => router.navigate(url as Href)),
    [notifications],
  );
}
