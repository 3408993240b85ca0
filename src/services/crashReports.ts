import { captureException, init, setUser } from '@sentry/react-native';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import { useAuthStore } from '@/store/authStore';

import { scrubEvent } from './scrubEvent';

const TRACES_SAMPLE_RATE = 0.1;

async function setHashedUser(accountId: string | undefined): Promise<void> {
  setUser(
    accountId === undefined
      ? null
      : { id: await digestStringAsync(CryptoDigestAlgorithm.SHA256, accountId) },
  );
}

/** Starts Sentry when `dsn` is set. Without one, nothing leaves the phone. */
export function startCrashReports(dsn: string | undefined): void {
  if (!dsn) return;
  init({
    dsn,
    sendDefaultPii: false,
    tracesSampleRate: TRACES_SAMPLE_RATE,
    tracePropagationTargets: [],
    // Breadcrumbs quote URLs, labels and logs, and a native crash would send them without `beforeSend`.
    maxBreadcrumbs: 0,
    beforeSend: scrubEvent,
    beforeSendTransaction: scrubEvent,
  });
  useAuthStore.subscribe((state, previousState) => {
    if (state.account?.id !== previousState.account?.id) void setHashedUser(state.account?.id);
  });
}

export function reportError(error: unknown): void {
  captureException(error);
}
