import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import {
  deleteAccount,
  putAccount,
  requestParentApproval,
  type AccountUpdate,
} from '@/services/api/account';
import { toApiError } from '@/services/api/errors';
import { useAuthStore } from '@/store/authStore';
import type { Account } from '@/types/records';

import { useAuth } from './useAuth';

export function useSaveAccount(): UseMutationResult<Account, Error, AccountUpdate> {
  const { updateAccount, forgetAccount } = useAuth();
  return useMutation({
    mutationFn: putAccount,
    onSuccess: updateAccount,
    onError: async (error) => {
      // The server deletes the account along with this refusal.
      if (toApiError(error).code !== 'under_minimum_age') return;
      await forgetAccount();
      useAuthStore.setState({ signOutCause: 'underAge' });
    },
  });
}

/** The mutation's variable is the parent's email address. */
export function useRequestApproval(): UseMutationResult<Account, Error, string> {
  const { updateAccount } = useAuth();
  return useMutation({ mutationFn: requestParentApproval, onSuccess: updateAccount });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { forgetAccount } = useAuth();
  return useMutation({
    mutationFn: deleteAccount,
    onSuccess: async () => {
      await forgetAccount();
      useAuthStore.setState({ signOutCause: 'accountDeleted' });
    },
  });
}
