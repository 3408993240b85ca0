import '@/global.css';
import '@/locales/i18n';

import { QueryClientProvider } from '@tanstack/react-query';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { RootNavigator } from '@/components/root/RootNavigator';
import { UnreadableStorageScreen } from '@/components/root/UnreadableStorageScreen';
import { ThemeProvider } from '@/components/ui/ThemeProvider';
import { ToastHost } from '@/components/ui/ToastHost';
import { useStartup } from '@/hooks/useStartup';
import { queryClient } from '@/services/queryClient';
import { usePreferencesStore } from '@/store/preferencesStore';

export { CrashScreen as ErrorBoundary } from '@/components/errors/CrashScreen';

void preventAutoHideAsync();

export default function RootLayout(): ReactElement | null {
  const { status, retry } = useStartup();
  const theme = usePreferencesStore((state) => state.theme);
  if (status === 'loading') return null;

  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider preference={theme}>
          {status === 'ready' ? <RootNavigator /> : <UnreadableStorageScreen onRetry={retry} />}
          <ToastHost />
        </ThemeProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
