import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  /** Defaults to the message for an unreachable server. */
  message?: string;
  onRetry: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation(['common', 'ui']);
  return (
    <EmptyState
      icon="cloud-offline"
      tone="warning"
      title={title ?? t('ui:error.title')}
      message={message ?? t('errors.unreachable')}
      action={{
        label: t('actions.retry'),
        icon: 'refresh',
        variant: 'secondary',
        onPress: onRetry,
      }}
    />
  );
}
