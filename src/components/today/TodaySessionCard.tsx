import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { getSessionHref } from '@/components/week/getSessionHref';
import { SessionReasons } from '@/components/week/SessionReasons';
import type { PlannedSession } from '@/domain/planning/types';
import { useIsShort } from '@/hooks/ui/useIsShort';
import { useReasonText } from '@/hooks/ui/useReasonText';
import { formatMinutes } from '@/utils/format';
import { getSessionTitle } from '@/utils/sessionText';

import { SessionOutline } from './SessionOutline';
import { StartSessionButton } from './StartSessionButton';

/** The preview lists the rest, so that the start button stays in reach. */
const SHOWN_REASON_COUNT = 3;
/** Below this height the exercises follow the start button, which they would push under the tab bar. */
const OUTLINE_FIRST_MIN_HEIGHT = 720;

export function TodaySessionCard({ session }: { session: PlannedSession }): ReactElement {
  const { t } = useTranslation(['today', 'week', 'common']);
  const router = useRouter();
  const getReasonText = useReasonText();
  const isShort = useIsShort(OUTLINE_FIRST_MIN_HEIGHT);
  const placement = getReasonText(session.placement);
  const painSwaps = session.slots
    .flatMap((slot) => slot.reasons)
    .filter(({ code }) => code.startsWith('safety.'));

  return (
    <Card variant="accent" className="gap-2.5">
      <Pressable
        role="button"
        onPress={() => router.push(getSessionHref(session))}
        className="gap-2 active:opacity-60"
      >
        <View>
          <Text variant="label" tone="accent">
            {session.isMorning ? `${t('week:morning')} · ${placement}` : placement}
          </Text>
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Text variant="heading" className="shrink">
              {getSessionTitle(session.template)}
            </Text>
            <Text variant="figureSmall" tone="muted">
              {`${formatMinutes(session.minutes)} · ${t(`common:equipment.${session.equipment}`)}`}
            </Text>
          </View>
        </View>
        {!isShort && <SessionOutline slots={session.slots} />}
        <View className="flex-row items-center gap-1">
          <Text variant="captionStrong" tone="accent" className="shrink">
            {t('session.seeAll', { count: session.slots.length })}
          </Text>
          <Icon name="chevron-forward" size={14} tone="accent" />
        </View>
      </Pressable>
      <SessionReasons
        session={session}
        reasons={[...session.reasons, ...painSwaps].slice(0, SHOWN_REASON_COUNT)}
      />
      <StartSessionButton session={session} />
      {isShort && <SessionOutline slots={session.slots} />}
    </Card>
  );
}
