import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { joinClassNames } from '@/utils/joinClassNames';

import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import type { SoftTone } from './softTones';
import { Text } from './Text';
import { TrailingRow } from './TrailingRow';

const ROW_CLASS_NAME = 'min-h-14 flex-row items-center gap-3 py-2.5';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** The icon's colour; `danger` also colours the title. */
  tone?: SoftTone;
  leading?: ReactNode;
  /** Replaces the chevron of a row that has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone = 'default',
  leading,
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      {icon && <IconBadge icon={icon} tone={tone} />}
      <TrailingRow trailing={trailing} className="flex-1">
        <Text variant="bodyStrong" tone={tone === 'danger' ? 'danger' : 'default'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </TrailingRow>
      {trailing === undefined && onPress && <Icon name="chevron-forward" size={18} tone="muted" />}
    </>
  );
  if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={joinClassNames(ROW_CLASS_NAME, 'active:opacity-60')}
    >
      {content}
    </Pressable>
  );
}
