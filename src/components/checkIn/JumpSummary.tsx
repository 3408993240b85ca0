import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { JumpRestriction } from '@/domain/readiness/guidance';
import type { JumpOutcome } from '@/hooks/checkIn/useJumpTest';

interface JumpSummaryProps {
  jumps: JumpOutcome;
  restriction: JumpRestriction | null;
  onOpenJumps: () => void;
}

/** The counted jumps, or the reason that there are none. */
export function JumpSummary({ jumps, restriction, onOpenJumps }: JumpSummaryProps): ReactElement {
  const { t } = useTranslation('checkIn');

  if (jumps.jumpsCm.length === 0) {
    const reason = restriction ?? jumps.skipReason;
    return (
      <Notice
        title={t('jumps.none')}
        message={t(`jumps.skipReasons.${reason}`)}
        tone={restriction ? 'warning' : 'muted'}
        action={reason === 'skipped' ? { label: t('jumps.add'), onPress: onOpenJumps } : undefined}
      />
    );
  }

  const heights = jumps.jumpsCm.map((heightCm) => heightCm.toFixed(0)).join(' · ');
  return (
    <Card padding="none" className="min-h-14 flex-row items-center gap-2 pl-4 pr-1">
      <Icon name="checkmark-circle" size={22} tone="accent" />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 py-2 pr-1">
        <Text variant="bodyStrong">{t('jumps.summary')}</Text>
        <Text variant="figure">{t('centimetres', { amount: heights })}</Text>
      </View>
      {restriction === null && (
        <IconButton
          icon="refresh"
          label={t('jumps.redo')}
          variant="plain"
          tone="muted"
          onPress={onOpenJumps}
        />
      )}
    </Card>
  );
}
