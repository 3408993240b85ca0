import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useIsNarrow } from '@/hooks/ui/useIsNarrow';
import { useReasonText } from '@/hooks/ui/useReasonText';
import type { Reason } from '@/types/records';
import { joinClassNames } from '@/utils/joinClassNames';

/** Below this width a reason overflows an empty day, so it is shown only after the drop. */
const MIN_REASON_WINDOW_WIDTH = 320;

interface DropTargetProps {
  /** Null for a day that would take the session. */
  refusal: Reason | null;
  isHovered: boolean;
}

/** Marks a day during a drag: lit if it is legal, else covered by the reason. */
export function DropTarget({ refusal, isHovered }: DropTargetProps): ReactElement {
  const { t } = useTranslation('week');
  const getReasonText = useReasonText();
  const isNarrow = useIsNarrow(MIN_REASON_WINDOW_WIDTH);
  if (!refusal) {
    return (
      <View
        key="legal"
        testID="legal-day"
        className={joinClassNames(
          'pointer-events-none absolute inset-0 z-10 rounded-lg border-2 border-accent-text',
          isHovered ? 'bg-accent/30' : 'border-dashed bg-accent/10',
        )}
      />
    );
  }
  return (
    <View
      key="refused"
      className={joinClassNames(
        'pointer-events-none absolute inset-0 z-10 flex-row items-center gap-2.5 rounded-lg border-2 border-dashed bg-background px-3',
        isHovered ? 'border-danger' : 'border-border',
      )}
    >
      <Icon name="close-circle" size={18} tone={isHovered ? 'danger' : 'muted'} />
      <Text variant="caption" tone={isHovered ? 'danger' : 'muted'} className="flex-1">
        {isNarrow ? t('refusedDay') : getReasonText(refusal)}
      </Text>
    </View>
  );
}
