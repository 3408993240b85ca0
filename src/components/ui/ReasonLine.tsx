import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import type { Tone } from '@/constants/theme';
import { useReasonText } from '@/hooks/ui/useReasonText';
import type { Reason } from '@/types/records';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { TrailingRow } from './TrailingRow';

interface ReasonLineProps {
  reason: Reason;
  /** Override shows when this is set and `reason.overrideKey` is not null. */
  onOverride?: (overrideKey: string) => void;
  /** Replaces the Override button, for example with Undo. */
  action?: { label: string; onPress: () => void };
  /** Called before the rule opens, so that a sheet can close. */
  onOpenRule?: () => void;
  icon?: IconName;
  iconTone?: Tone;
  variant?: 'filled' | 'plain';
}

/** Explains one automatic change. The sentence opens the rule behind it. */
export function ReasonLine({
  reason,
  onOverride,
  action,
  onOpenRule,
  icon,
  iconTone = 'accent',
  variant = 'filled',
}: ReasonLineProps): ReactElement {
  const { t } = useTranslation('ui');
  const router = useRouter();
  const getReasonText = useReasonText();
  const { overrideKey } = reason;
  const overrideAction =
    onOverride && overrideKey !== null
      ? { label: t('reason.override'), onPress: () => onOverride(overrideKey) }
      : undefined;
  const shownAction = action ?? overrideAction;

  function openRule(): void {
    onOpenRule?.();
    router.push({ pathname: '/rules/[id]', params: { id: reason.ruleId } });
  }

  return (
    <TrailingRow
      trailing={shownAction && <TextButton {...shownAction} size="small" />}
      className={variant === 'filled' ? 'rounded-sm bg-surface-raised px-3' : 'px-1'}
    >
      <Pressable
        role="link"
        accessibilityHint={t('reason.hint')}
        onPress={openRule}
        className="min-h-11 flex-row items-center gap-2 py-1.5 active:opacity-60"
      >
        {icon && <Icon name={icon} size={16} tone={iconTone} />}
        <Text
          variant="caption"
          tone={variant === 'filled' ? 'default' : 'muted'}
          className="flex-1"
        >
          {getReasonText(reason)}
        </Text>
        {!shownAction && <Icon name="chevron-forward" size={14} tone="muted" />}
      </Pressable>
    </TrailingRow>
  );
}
