import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { MessageScreen } from '@/components/ui/MessageScreen';
import { Notice } from '@/components/ui/Notice';
import { ThemeProvider } from '@/components/ui/ThemeProvider';
import { i18n } from '@/locales/i18n';
import { reportError } from '@/services/crashReports';
import { usePreferencesStore } from '@/store/preferencesStore';

/** The root error boundary. It replaces the root layout, so it brings its own theme. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation(['ui', 'common'], { i18n });
  const theme = usePreferencesStore((state) => state.theme);

  useEffect(() => reportError(error), [error]);

  return (
    <ThemeProvider preference={theme}>
      <MessageScreen
        label={t('crash.label')}
        title={t('crash.title')}
        message={t('crash.message')}
        isFailure
        footer={
          <Button label={t('common:actions.retry')} icon="refresh" onPress={() => void retry()} />
        }
      >
        <Notice icon="medkit" message={t('crash.emergency')} />
      </MessageScreen>
    </ThemeProvider>
  );
}
