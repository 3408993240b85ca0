import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedProgress } from '@/components/ui/SegmentedProgress';
import { Text } from '@/components/ui/Text';
import type { SessionWithSets } from '@/domain/session/sessionHistory';
import { countSets, listSlotFractions } from '@/domain/session/setOrder';
import { useGoBack } from '@/hooks/ui/useGoBack';

import { ElapsedTime } from './ElapsedTime';

interface PlayerHeaderProps {
  started: SessionWithSets;
  caption: string;
  onOpenOverview: () => void;
}

export function PlayerHeader({
  started,
  caption,
  onOpenOverview,
}: PlayerHeaderProps): ReactElement {
  const { t } = useTranslation('session', { keyPrefix: 'player' });
  const goBack = useGoBack();
  const { session, sets } = started;

  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-2">
        <IconButton icon="chevron-down" label={t('minimise')} onPress={goBack} />
        <Pressable
          role="button"
          aria-label={`${caption}. ${t('overview')}`}
          onPress={onOpenOverview}
          className="min-h-11 flex-1 flex-row items-center justify-center gap-1.5 active:opacity-60"
        >
          <Icon name="list" size={16} tone="muted" />
          <Text variant="label" className="shrink text-center">
            {caption}
          </Text>
        </Pressable>
        <ElapsedTime session={session} sets={sets} />
      </View>
      <SegmentedProgress
        fractions={listSlotFractions(session.slots, sets)}
        label={t('progress', { ...countSets(session.slots, sets) })}
      />
    </View>
  );
}
