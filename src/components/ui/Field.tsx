import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { joinClassNames } from '@/utils/joinClassNames';

import { Icon } from './Icon';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Hides the visible label. Screen readers still read it. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  className?: string;
}

/** Returns the classes of the box around a text input or picker. */
export function getInputClassName(error: string | undefined, isFocused: boolean): string {
  const idleBorder = isFocused ? 'border-accent-text' : 'border-border';
  return joinClassNames(
    'min-h-14 flex-row items-center gap-2 rounded-lg border-2 border-b-4 bg-surface px-4',
    error ? 'border-danger' : idleBorder,
  );
}

/** Puts a label above a control, and its error or hint below. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  className,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  useAnnouncement(error);
  return (
    <View className={joinClassNames('gap-1.5', className)}>
      {!isLabelHidden && (
        <Text variant="label" className="px-1">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <View role="alert" className="flex-row gap-1.5 px-1">
          <Icon name="alert-circle" size={16} tone="danger" />
          <Text variant="caption" tone="danger" className="flex-1">
            {error}
          </Text>
        </View>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" tone="muted" className="px-1">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
