import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/services/ServicesContext';

/** `canAsk` is true until the player has answered the system's prompt. */
export function useNotificationPrompt(): { canAsk: boolean; askPermission(): void } {
  const { notifications } = useServices();
  const { data: permission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.getPermission(),
    networkMode: 'always',
  });
  return {
    canAsk: permission === 'undetermined',
    askPermission: () => void notifications.requestPermission().finally(refetch),
  };
}
