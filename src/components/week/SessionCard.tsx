import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/theme';
import type { PlannedSession, PlannedSessionStatus } from '@/domain/planning/types';
import { useReasonText } from '@/hooks/ui/useReasonText';
import { formatMinutes } from '@/utils/format';
import { formatDate } from '@/utils/formatDate';
import { getSessionTitle } from '@/utils/sessionText';

import { SESSION_ICONS } from './sessionIcons';

const STATUS_ICONS: Partial<Record<PlannedSessionStatus, { name: IconName; tone: Tone }>> = {
  inProgress: { name: 'play-circle', tone: 'accent' },
  done: { name: 'checkmark-circle', tone: 'success' },
  locked: { name: 'lock-closed', tone: 'danger' },
};

interface SessionCardProps {
  session: PlannedSession;
  isHighlighted: boolean;
  onPress?: () => void;
  /** The control that moves the session. */
  handle?: ReactNode;
}

function useSessionSubtitle(session: PlannedSession): string {
  const { t } = useTranslation('week');
  const getReasonText = useReasonText();
  const length = formatMinutes(session.minutes);
  if (session.status !== 'planned') return t(`statuses.${session.status}`);
  if (session.isMorning) return `${t('morning')} · ${length}`;
  if (session.type === 'recovery') return `${length} · ${t('atHome')}`;
  return `${length} · ${getReasonText(session.placement)}`;
}

export function SessionCard({
  session,
  isHighlighted,
  onPress,
  handle,
}: SessionCardProps): ReactElement {
  const name = getSessionTitle(session.template);
  const subtitle = useSessionSubtitle(session);
  const statusIcon = STATUS_ICONS[session.status];
  const isDimmed = ['skipped', 'missed', 'locked'].includes(session.status);

  return (
    <Card
      variant={isHighlighted ? 'accent' : 'default'}
      padding="none"
      className="flex-row items-center"
    >
      <Pressable
        role="button"
        aria-label={`${name}, ${formatDate(session.date, 'weekday')}, ${subtitle}`}
        disabled={!onPress}
        onPress={onPress}
        className="min-h-[52px] flex-1 flex-row items-center gap-3 py-1.5 pl-3.5 active:opacity-60"
      >
        <Icon name={SESSION_ICONS[session.type]} tone={isDimmed ? 'muted' : 'accent'} />
        <View className="flex-1">
          <Text
            variant="bodyStrong"
            tone={isDimmed ? 'muted' : 'default'}
            className={session.status === 'skipped' ? 'line-through' : undefined}
          >
            {name}
          </Text>
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        </View>
        {statusIcon && (
          <View className="pr-3.5">
            <Icon {...statusIcon} />
          </View>
        )}
      </Pressable>
      {handle}
    </Card>
  );
}
