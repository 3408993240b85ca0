import type { Href } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

type EmptyStateProps = ComponentProps<typeof EmptyState>;

interface UnavailableScreenProps extends EmptyStateProps {
  headerTitle: string;
  navigation: 'back' | 'close';
  fallbackHref?: Href;
  action: NonNullable<EmptyStateProps['action']>;
}

/** Replaces a route whose record does not exist, or is closed to the player. */
export function UnavailableScreen({
  headerTitle,
  navigation,
  fallbackHref,
  ...emptyStateProps
}: UnavailableScreenProps): ReactElement {
  return (
    <Screen>
      <ScreenHeader navigation={navigation} fallbackHref={fallbackHref} title={headerTitle} />
      <EmptyState {...emptyStateProps} />
    </Screen>
  );
}
