import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { fonts } from '@/constants/fonts';
import { restoreSignIn, watchForRefusedToken } from '@/services/authentication';
import { useServices } from '@/services/ServicesContext';
import { useAuthStore } from '@/store/authStore';

interface Startup {
  status: 'loading' | 'unreadable' | 'ready';
  retry(): void;
}

/** Loads the fonts and the last sign-in behind the splash screen. It makes no network call. */
export function useStartup(): Startup {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts(fonts);
  const authStatus = useAuthStore((state) => state.status);
  const isLoading = authStatus === 'loading' || (!areFontsLoaded && fontError === null);

  useEffect(() => {
    if (useAuthStore.getState().status === 'loading') void restoreSignIn(services);
    return watchForRefusedToken(services);
  }, [services]);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  const loadedStatus = authStatus === 'unreadable' ? 'unreadable' : 'ready';
  return {
    status: isLoading ? 'loading' : loadedStatus,
    retry: () => void restoreSignIn(services),
  };
}
