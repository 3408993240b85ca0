import '@/global.css';
import '@/locales/i18n';
// Modules load on first use, and this store must read its row before a link writes to it.
import '@/store/pendingCodeStore';

import { QueryClientProvider } from '@tanstack/react-query';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { RootNavigator } from '@/components/root/RootNavigator';
import { ThemeProvider } from '@/components/ui/ThemeProvider';
import { ToastHost } from '@/components/ui/ToastHost';
import { useStartup } from '@/hooks/root/useStartup';
import { queryClient } from '@/services/queryClient';
import { usePreferencesStore } from '@/store/preferencesStore';

export { CrashScreen as ErrorBoundary } from '@/components/errors/CrashScreen';

void preventAutoHideAsync();

export default function RootLayout(): ReactElement | null {
  const { isLoading } = useStartup();
  const theme = usePreferencesStore((state) => state.theme);
  if (isLoading) return null;

  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider preference={theme}>
          <RootNavigator />
          <ToastHost />
        </ThemeProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
