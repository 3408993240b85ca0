import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { NotificationPermission } from '@/services/notifications';
import { useServices } from '@/services/ServicesContext';

const QUERY_KEY = ['notificationPermission'];

interface NotificationPermissionState {
  /** Undefined until the phone has answered. */
  permission: NotificationPermission | undefined;
  requestPermission: () => Promise<NotificationPermission>;
}

/** Returns the permission, read again on return from the background, where Settings may have changed it. */
export function useNotificationPermission(): NotificationPermissionState {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  const { data: permission, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => notifications.getPermission(),
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => void refetch());
    return () => subscription.remove();
  }, [refetch]);

  async function requestPermission(): Promise<NotificationPermission> {
    const answer = await notifications.requestPermission();
    queryClient.setQueryData(QUERY_KEY, answer);
    return answer;
  }

  return { permission, requestPermission };
}
