import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { joinClassNames } from '@/utils/joinClassNames';

/** About one long word of body text, at the default text size. */
const MIN_TEXT_WIDTH = 84;

interface TrailingRowProps {
  /** A figure, chip or control. */
  trailing: ReactNode;
  children: ReactNode;
  className?: string;
}

/** Puts `trailing` after the text in `children`, or below it where it would otherwise break a word. */
export function TrailingRow({ trailing, children, className }: TrailingRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View className={joinClassNames('flex-row flex-wrap items-center gap-x-3', className)}>
      <View className="shrink grow" style={{ flexBasis: MIN_TEXT_WIDTH * fontScale }}>
        {children}
      </View>
      {trailing}
    </View>
  );
}
