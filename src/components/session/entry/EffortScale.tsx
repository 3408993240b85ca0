import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { joinClassNames } from '@/utils/joinClassNames';

const RPE_VALUES = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

interface EffortScaleProps {
  value: number | null;
  onChange: (rpe: number) => void;
  error?: string;
}

/** The full effort scale, for correcting a set. */
export function EffortScale({ value, onChange, error }: EffortScaleProps): ReactElement {
  const { t } = useTranslation('session', { keyPrefix: 'effort' });
  return (
    <Field label={t('label')} error={error}>
      <View role="radiogroup" aria-label={t('label')} className="flex-row flex-wrap gap-1">
        {RPE_VALUES.map((rpe) => (
          <Pressable
            key={rpe}
            role="radio"
            aria-label={t('option', { rpe })}
            aria-checked={rpe === value}
            onPress={() => onChange(rpe)}
            className={joinClassNames(
              'min-h-11 grow basis-[18%] items-center justify-center rounded-md active:opacity-70',
              rpe === value ? 'bg-accent' : 'bg-surface-raised',
            )}
          >
            <Text variant="figureMedium" tone={rpe === value ? 'onAccent' : 'default'}>
              {rpe}
            </Text>
          </Pressable>
        ))}
      </View>
    </Field>
  );
}
