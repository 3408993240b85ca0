import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { BodyMap } from '@/components/bodyMap/BodyMap';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { BODY_AREAS } from '@/domain/safety/redFlags';
import { playHaptic } from '@/services/haptics';
import type { BodyArea } from '@/types/records';
import { joinClassNames } from '@/utils/joinClassNames';

interface AreaPickerProps {
  value: BodyArea | null;
  onChange: (area: BodyArea) => void;
}

/** The list repeats the map's areas, for screen readers and for areas smaller than a thumb. */
export function AreaPicker({ value, onChange }: AreaPickerProps): ReactElement {
  const { t } = useTranslation('safety');

  function handleSelect(area: BodyArea): void {
    playHaptic('selection');
    onChange(area);
  }

  return (
    <>
      <Card padding="compact">
        <BodyMap
          tone="danger"
          height={280}
          highlightedAreas={value ? [value] : []}
          onSelectArea={handleSelect}
        />
      </Card>
      <View role="radiogroup" aria-label={t('pain.area')} className="flex-row flex-wrap gap-1.5">
        {BODY_AREAS.map((area) => (
          <Pressable
            key={area}
            role="radio"
            aria-checked={area === value}
            aria-label={t(`areas.${area}`)}
            onPress={() => handleSelect(area)}
            className={joinClassNames(
              'min-h-11 grow items-center justify-center rounded-md px-3 active:opacity-70',
              area === value ? 'bg-danger' : 'bg-surface-raised',
            )}
          >
            <Text variant="captionStrong" tone={area === value ? 'inverse' : 'default'}>
              {t(`areas.${area}`)}
            </Text>
          </Pressable>
        ))}
      </View>
    </>
  );
}
