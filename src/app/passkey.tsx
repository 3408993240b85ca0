import { useRouter } from 'expo-router';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { useEffect } from 'react';

/** The redirect target of the passkey pages. The waiting `AuthRequest` reads the result, so this only steps aside. */
export default function PasskeyRedirectRoute(): null {
  const router = useRouter();

  useEffect(() => {
    maybeCompleteAuthSession();
    if (router.canGoBack()) router.back();
    else router.replace('/');
  }, [router]);

  return null;
}
