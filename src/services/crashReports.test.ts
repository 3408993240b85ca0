import { init, setUser } from '@sentry/react-native';

import { useAuthStore } from '@/store/authStore';
import { createAccount } from '@test/factories/records';

import { startCrashReports } from './crashReports';
import { scrubEvent } from './scrubEvent';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), setUser: jest.fn() }));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digestStringAsync: async (algorithm: string, text: string) =>
    jest.requireActual('node:crypto').hash(algorithm, text),
}));

const DSN = 'https://key@sentry.example.com/1';

beforeEach(() => jest.clearAllMocks());

it('stays off without a DSN', () => {
  startCrashReports(undefined);

  expect(init).not.toHaveBeenCalled();
});

it('scrubs errors and transactions, and records no breadcrumbs', () => {
  startCrashReports(DSN);

  expect(init).toHaveBeenCalledWith(
    expect.objectContaining({
      beforeSend: scrubEvent,
      beforeSendTransaction: scrubEvent,
      maxBreadcrumbs: 0,
    }),
  );
});

it('identifies the player by the SHA-256 of the account id', async () => {
  startCrashReports(DSN);

  useAuthStore.setState({ account: createAccount({ id: 'abc' }) });
  await new Promise(setImmediate);

  expect(setUser).toHaveBeenLastCalledWith({
    id: 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  });
});
