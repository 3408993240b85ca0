import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { RATING_NAMES } from '@/domain/readiness/baseline';
import type { CheckInFlow } from '@/hooks/checkIn/useCheckInFlow';

import { JumpSummary } from './JumpSummary';
import { RatingSlider } from './RatingSlider';

interface RatingsStepProps {
  flow: CheckInFlow;
  onSubmit: () => void;
}

export function RatingsStep({ flow, onSubmit }: RatingsStepProps): ReactElement {
  const { t } = useTranslation('checkIn');
  return (
    <Screen footer={<Button label={t('ratings.submit')} onPress={onSubmit} />}>
      <ScreenHeader
        navigation="close"
        caption={flow.jumpRestriction ? undefined : t('step', { step: 2 })}
        label={t('label')}
        title={t('ratings.title')}
      />
      <JumpSummary
        jumps={flow.jumps}
        restriction={flow.jumpRestriction}
        onOpenJumps={flow.openJumps}
      />
      <Card className="gap-4">
        {RATING_NAMES.map((name) => (
          <RatingSlider
            key={name}
            name={name}
            value={flow.ratings[name]}
            onChange={(rating) => flow.setRating(name, rating)}
          />
        ))}
      </Card>
    </Screen>
  );
}
