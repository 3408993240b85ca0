import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RedDayOffer } from '@/components/today/RedDayOffer';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import type { SoftTone } from '@/components/ui/softTones';
import { Text } from '@/components/ui/Text';
import { listAdviceTopics, type AdviceTopic } from '@/domain/readiness/guidance';
import { useTodayPlan } from '@/hooks/planning/useTodayPlan';
import type { CheckIn } from '@/types/records';

import { SessionAdjustment } from './SessionAdjustment';

const TOPIC_STYLES: Record<AdviceTopic, { icon: IconName; tone: SoftTone }> = {
  session: { icon: 'barbell', tone: 'accent' },
  sessionStarted: { icon: 'barbell', tone: 'accent' },
  recovery: { icon: 'leaf', tone: 'accent' },
  match: { icon: 'american-football', tone: 'default' },
  clubNight: { icon: 'people', tone: 'club' },
  rest: { icon: 'moon', tone: 'muted' },
};

/** What the result means for the rest of today. */
export function DayAdvice({ checkIn }: { checkIn: CheckIn }): ReactElement | null {
  const { t } = useTranslation('checkIn');
  const plan = useTodayPlan();
  if (!plan) return null;

  return (
    <>
      {listAdviceTopics(plan.day).map((topic, index) => (
        <Card key={topic} className="gap-3">
          <View className="flex-row gap-3">
            <IconBadge {...TOPIC_STYLES[topic]} />
            <View className="flex-1">
              <Text variant="subheading" role="heading">
                {t(`advice.titles.${topic}`)}
              </Text>
              <Text tone="muted">{t(`advice.${topic}.${checkIn.colour}`)}</Text>
            </View>
          </View>
          {(topic === 'session' || topic === 'recovery') && plan.session && (
            <SessionAdjustment session={plan.session} checkIn={checkIn} />
          )}
          {index === 0 && <RedDayOffer />}
        </Card>
      ))}
    </>
  );
}
