import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ReasonLine } from '@/components/ui/ReasonLine';
import { Text } from '@/components/ui/Text';
import type { TrainingLock } from '@/domain/safety/types';
import { useOpenSafetyTab } from '@/hooks/safety/useOpenSafetyTab';
import { splitInstant } from '@/utils/splitInstant';

/** Takes the place of anything that the player could train from. It offers no override. */
export function TrainingLockCard({ lock }: { lock: TrainingLock }): ReactElement {
  const { t } = useTranslation('safety');
  const openSafetyTab = useOpenSafetyTab();
  const tone = lock.kind === 'illness' ? 'warning' : 'danger';

  return (
    <Card variant={tone} className="gap-3">
      <View>
        <View className="flex-row items-center gap-1.5">
          <Icon
            name={lock.kind === 'headInjury' ? 'lock-closed' : 'pause-circle'}
            size={15}
            tone={tone}
          />
          <Text variant="label" tone={tone} className="shrink">
            {t(`lock.${lock.kind}.label`)}
          </Text>
        </View>
        <Text variant="heading" role="heading">
          {t(`lock.${lock.kind}.title`)}
        </Text>
      </View>
      {lock.until !== null && (
        <Text variant="bodyStrong">{t('lock.resumes', splitInstant(lock.until))}</Text>
      )}
      <ReasonLine reason={lock.reason} />
      <Button
        label={t(`lock.${lock.kind}.action`)}
        variant={lock.kind === 'emergency' ? 'danger' : 'secondary'}
        onPress={openSafetyTab}
      />
    </Card>
  );
}
