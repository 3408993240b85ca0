import type { ReactElement } from 'react';
import { Pressable, View, type ViewProps } from 'react-native';

import { joinClassNames } from '@/utils/joinClassNames';

const VARIANTS = {
  default: 'border-2 border-b-[6px] border-border bg-surface',
  accent: 'border-2 border-b-[6px] border-accent bg-surface',
  strong: 'border-2 border-b-[6px] border-text bg-surface',
  warning: 'border-2 border-b-[6px] border-warning bg-surface',
  danger: 'border-2 border-b-[6px] border-danger bg-surface',
  match: 'bg-text',
  club: 'bg-club-soft',
};

const PADDINGS = { regular: 'p-4', compact: 'px-3.5 py-2.5', none: '' };

interface CardProps extends ViewProps {
  variant?: keyof typeof VARIANTS;
  padding?: keyof typeof PADDINGS;
  /** Makes the whole card one button, which must then hold no other control. */
  onPress?: () => void;
}

export function Card({
  variant = 'default',
  padding = 'regular',
  onPress,
  className,
  ...props
}: CardProps): ReactElement {
  const cardClassName = joinClassNames(
    'rounded-lg',
    VARIANTS[variant],
    PADDINGS[padding],
    className,
  );
  if (onPress) {
    return (
      <Pressable
        role="button"
        onPress={onPress}
        className={joinClassNames(cardClassName, 'active:opacity-70')}
        {...props}
      />
    );
  }
  return <View className={cardClassName} {...props} />;
}
