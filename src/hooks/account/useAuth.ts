import { useMemo } from 'react';

import {
  eraseUnreadableData,
  forgetAccount,
  restoreSignIn,
  signIn,
  signOut,
  updateAccount,
} from '@/services/authentication';
import { useServices } from '@/services/ServicesContext';
import type { Account } from '@/types/records';

interface AuthActions {
  signIn(token: string, account: Account): Promise<void>;
  signOut(): Promise<void>;
  /** Stores the account that an API call returned. */
  updateAccount(account: Account): Promise<void>;
  /** Erases the player from the phone, after the server has deleted the account. */
  forgetAccount(): Promise<void>;
  restoreSignIn(): Promise<void>;
  eraseUnreadableData(): Promise<void>;
}

export function useAuth(): AuthActions {
  const services = useServices();
  return useMemo(
    () => ({
      signIn: (token, account) => signIn(services, token, account),
      signOut: () => signOut(services),
      updateAccount,
      forgetAccount: () => forgetAccount(services),
      restoreSignIn: () => restoreSignIn(services),
      eraseUnreadableData: () => eraseUnreadableData(services),
    }),
    [services],
  );
}
