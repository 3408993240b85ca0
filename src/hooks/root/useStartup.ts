import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { fonts } from '@/constants/fonts';
import { restoreSignIn, watchForRefusedToken } from '@/services/authentication';
import { useServices } from '@/services/ServicesContext';
import { useAuthStore } from '@/store/authStore';

/** Loads the fonts and the last sign-in behind the splash screen. It makes no network call. */
export function useStartup(): { isLoading: boolean } {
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

  return { isLoading };
}
