import { AuthRequest, makeRedirectUri } from 'expo-auth-session';

import type { SignIn } from './api/auth';
import { createRegistrationTicket, exchangePasskeyCode } from './api/passkeys';

function createAuthRequest(extraParams?: Record<string, string>): AuthRequest {
  return new AuthRequest({
    clientId: 'eighty',
    redirectUri: makeRedirectUri({ scheme: 'eighty', path: 'passkey' }),
    extraParams,
  });
}

/**
 * Opens the server's WebAuthn page in the system's authentication browser. Returns the redirect's
 * parameters, or null when the player backs out.
 */
async function runCeremony(
  request: AuthRequest,
  pageUrl: string,
): Promise<Record<string, string> | null> {
  const result = await request.promptAsync({ authorizationEndpoint: pageUrl });
  if (result.type === 'success') return result.params;
  if (result.type === 'error' && result.params.error !== 'access_denied') {
    throw new Error(`The passkey page returned error "${result.error?.code}".`);
  }
  return null;
}

/** Returns null when the player backs out. */
export async function signInWithPasskey(apiUrl: string): Promise<SignIn | null> {
  const request = createAuthRequest();
  const params = await runCeremony(request, `${apiUrl}/passkeys/sign-in`);
  if (!params?.code || !request.codeVerifier) return null;
  return exchangePasskeyCode(params.code, request.codeVerifier);
}

/** Returns whether a passkey was added. */
export async function registerPasskey(apiUrl: string): Promise<boolean> {
  const request = createAuthRequest({ ticket: await createRegistrationTicket() });
  const params = await runCeremony(request, `${apiUrl}/passkeys/register`);
  return params?.result === 'registered';
}
