import type { ReactElement } from 'react';
import { View } from 'react-native';

import { joinClassNames } from '@/utils/joinClassNames';

import { Icon, type IconName } from './Icon';
import { SOFT_BACKGROUNDS, type SoftTone } from './softTones';

const SIZES = {
  small: { className: 'h-9 w-9 rounded-sm', iconSize: 18 },
  large: { className: 'h-16 w-16 rounded-xl', iconSize: 30 },
};

interface IconBadgeProps {
  icon: IconName;
  tone?: SoftTone;
  size?: keyof typeof SIZES;
}

export function IconBadge({ icon, tone = 'accent', size = 'small' }: IconBadgeProps): ReactElement {
  const { className, iconSize } = SIZES[size];
  return (
    <View
      className={joinClassNames('items-center justify-center', className, SOFT_BACKGROUNDS[tone])}
    >
      <Icon name={icon} size={iconSize} tone={tone} />
    </View>
  );
}
