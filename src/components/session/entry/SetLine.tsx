import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { SetPosition } from '@/domain/session/setOrder';
import { formatSetResult } from '@/utils/exerciseText';

interface SetLineProps {
  position: SetPosition;
  /** Shown in place of a result while the set is open. */
  openText: string;
}

/** A set's number and its result, on one line that wraps under large text. */
export function SetLine({ position: { setNumber, log }, openText }: SetLineProps): ReactElement {
  const { t } = useTranslation('session', { keyPrefix: 'set' });
  const doneLog = log && !log.skipped ? log : null;
  const pendingIcon = log ? 'remove-circle-outline' : 'ellipse-outline';

  return (
    <View className="min-h-11 flex-row items-center gap-2.5">
      <Icon
        name={doneLog ? 'checkmark-circle' : pendingIcon}
        size={26}
        tone={doneLog ? 'accent' : 'muted'}
      />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="bodyStrong" tone={doneLog ? 'default' : 'muted'}>
          {t('title', { number: setNumber })}
        </Text>
        {doneLog ? (
          <View className="shrink flex-row flex-wrap items-baseline gap-x-2">
            <Text variant="figure">{formatSetResult(doneLog)}</Text>
            <Text variant="figureSmall" tone="muted">
              {t('rpe', { rpe: doneLog.rpe })}
            </Text>
          </View>
        ) : (
          <Text variant="figureSmall" tone="muted" className="shrink">
            {log ? t('skipped') : openText}
          </Text>
        )}
      </View>
    </View>
  );
}
