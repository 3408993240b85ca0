import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { PostsArt } from './PostsArt';
import { Screen } from './Screen';
import { Text } from './Text';

interface MessageScreenProps {
  label: string;
  title: string;
  message: string;
  /** Draws the kick missing the posts, for a screen that reports a failure. */
  isFailure?: boolean;
  footer?: ReactNode;
  children?: ReactNode;
}

/** A whole screen with one thing to say, under the posts. */
export function MessageScreen({
  label,
  title,
  message,
  isFailure,
  footer,
  children,
}: MessageScreenProps): ReactElement {
  return (
    <Screen footer={footer}>
      <PostsArt isFailure={isFailure} />
      <View className="gap-1.5 pb-1">
        <Text variant="button" tone="accent" style={{ letterSpacing: 5 }}>
          {label}
        </Text>
        <Text variant="display" role="heading">
          {title}
        </Text>
        <Text tone="muted">{message}</Text>
      </View>
      {children}
    </Screen>
  );
}
