import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { deletePasskey, listPasskeys, type Passkey } from '@/services/api/passkeys';
import { registerPasskey, signInWithPasskey } from '@/services/passkeys';
import { useServices } from '@/services/ServicesContext';
import { usePasskeyOfferStore } from '@/store/passkeyOfferStore';
import { showToast } from '@/store/toastStore';

import { useAuth } from './useAuth';

const PASSKEYS_QUERY = { queryKey: ['passkeys'], queryFn: listPasskeys };

export function usePasskeys(): UseQueryResult<Passkey[]> {
  return useQuery(PASSKEYS_QUERY);
}

export function usePasskeySignIn(): UseMutationResult<void, Error, void> {
  const { apiUrl } = useServices();
  const { signIn } = useAuth();
  return useMutation({
    mutationFn: async () => {
      const result = await signInWithPasskey(apiUrl);
      if (result) await signIn(result.token, result.account);
    },
  });
}

export function useRegisterPasskey(): UseMutationResult<boolean, Error, void> {
  const { t } = useTranslation('auth');
  const { apiUrl } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => registerPasskey(apiUrl),
    onSuccess: async (isRegistered) => {
      if (isRegistered) {
        usePasskeyOfferStore.setState({ isOffered: false });
        showToast({ message: t('passkeys.added') });
      }
      // The passkey may exist even if the player closed the browser before it redirected.
      await queryClient.invalidateQueries(PASSKEYS_QUERY);
    },
  });
}

/** The mutation's variable is the passkey's id. */
export function useRemovePasskey(): UseMutationResult<void, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: deletePasskey,
    onSuccess: () => queryClient.invalidateQueries(PASSKEYS_QUERY),
  });
}
