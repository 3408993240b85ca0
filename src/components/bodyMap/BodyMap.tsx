import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useThemeColors } from '@/hooks/ui/useThemeColors';

import { BodyFigure, type BodyFigureProps } from './BodyFigure';

const VIEWS = ['front', 'back'] as const;

interface BodyMapProps extends Pick<
  BodyFigureProps,
  'highlightedAreas' | 'secondaryAreas' | 'onSelectArea'
> {
  tone?: 'accent' | 'danger';
  height?: number;
}

/** One image to a screen reader, so a caller that passes `onSelectArea` must also list the areas. */
export function BodyMap({
  tone = 'accent',
  height = 240,
  ...figureProps
}: BodyMapProps): ReactElement {
  const { t } = useTranslation('safety');
  const colors = useThemeColors();
  const areaNames = figureProps.highlightedAreas.map((area) => t(`areas.${area}`)).join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={areaNames ? t('bodyMap.labelWithAreas', { areaNames }) : t('bodyMap.label')}
      className="w-full flex-row gap-2"
    >
      {VIEWS.map((view) => (
        <View key={view} className="flex-1 items-center gap-1.5">
          <BodyFigure
            view={view}
            height={height}
            highlightColor={tone === 'danger' ? colors.danger : colors.accentText}
            {...figureProps}
          />
          <Text variant="label">{t(`bodyMap.${view}`)}</Text>
        </View>
      ))}
    </View>
  );
}
