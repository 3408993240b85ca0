import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { toApiError } from '@/services/api/errors';

import { useSyncNow } from './useSync';

/** Runs a call that changes a team, and stays pending until the phone has pulled the result. */
export function useSyncedMutation<Result, Variables = void>(
  mutationFn: (variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const syncNow = useSyncNow();
  return useMutation({
    mutationFn,
    onSuccess: () => syncNow(),
    onError: (error) => {
      // These refusals mean that the phone's copy of the team is out of date.
      const { status } = toApiError(error);
      if (status === 403 || status === 409) void syncNow();
    },
  });
}
