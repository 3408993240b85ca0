import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { requestPasscode, verifyPasscode } from '@/services/api/auth';
import { usePasskeyOfferStore } from '@/store/passkeyOfferStore';

import { useAuth } from './useAuth';

/** The mutation's variable is the email address. */
export function useRequestPasscode(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: requestPasscode });
}

/** The mutation's variable is the passcode. Success signs the player in. */
export function useVerifyPasscode(email: string): UseMutationResult<void, Error, string> {
  const { signIn } = useAuth();
  return useMutation({
    mutationFn: async (code) => {
      const { token, account } = await verifyPasscode(email, code);
      await signIn(token, account);
      usePasskeyOfferStore.setState({ isOffered: true });
    },
  });
}
