import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { SESSION_ICONS } from '@/components/week/sessionIcons';
import type { Tone } from '@/constants/theme';
import type { DayPlan, PlannedSession } from '@/domain/planning/types';
import { joinClassNames } from '@/utils/joinClassNames';

interface DayMarkerProps {
  day: DayPlan;
  session: PlannedSession | undefined;
  isToday: boolean;
}

interface MarkerStyle {
  icon: IconName | null;
  tone: Tone;
  className: string;
}

function getMarkerStyle({ day, session, isToday }: DayMarkerProps): MarkerStyle {
  if (day.matches.length > 0) {
    return { icon: 'american-football', tone: 'inverse', className: 'border-text bg-text' };
  }
  const defaultBorder = isToday ? 'border-accent-text' : 'border-surface-raised';
  if (!session) {
    return {
      icon: day.clubNight ? 'lock-closed' : null,
      tone: 'club',
      className: `${defaultBorder} bg-surface-raised`,
    };
  }

  const border = day.clubNight ? 'border-club' : defaultBorder;
  const icon = SESSION_ICONS[session.type];
  if (session.status === 'done')
    return { icon: 'checkmark', tone: 'success', className: `${border} bg-success-soft` };
  if (session.status === 'locked')
    return { icon: 'pause', tone: 'muted', className: `${border} bg-surface-raised` };
  if (isToday)
    return {
      icon,
      tone: 'onAccent',
      className: `${day.clubNight ? border : 'border-accent'} bg-accent`,
    };
  return { icon, tone: 'accent', className: `${border} bg-surface-raised` };
}

/** One day of the week strip. A blue ring marks a session that shares its day with the club. */
export function DayMarker(props: DayMarkerProps): ReactElement {
  const { icon, tone, className } = getMarkerStyle(props);
  return (
    <View
      className={joinClassNames(
        // Yoga derives the height from the width before `max-w-10` limits it.
        'aspect-square max-h-10 w-[88%] max-w-10 items-center justify-center rounded-full border-2',
        className,
      )}
    >
      {icon ? (
        <Icon name={icon} size={18} tone={tone} />
      ) : (
        <View className="h-1 w-1 rounded-full bg-text-muted" />
      )}
    </View>
  );
}
