import type { Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAndroidBack } from '@/hooks/ui/useAndroidBack';
import { useGoBack } from '@/hooks/ui/useGoBack';

import { IconButton } from './IconButton';
import { Text } from './Text';

const NAVIGATION_ICONS = { back: 'chevron-back', close: 'close' } as const;

interface ScreenHeaderProps {
  title: string;
  label?: string;
  description?: string;
  /** Adds a row above the title with a back or close button. */
  navigation?: keyof typeof NAVIGATION_ICONS;
  /** Replaces going back, for the navigation button and for Android's back button. */
  onNavigate?: () => void;
  fallbackHref?: Href;
  /** Centred in the navigation row, such as "Step 2 of 3". */
  caption?: string;
  /** Shown to the right of the title. */
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  label,
  description,
  navigation,
  onNavigate,
  fallbackHref,
  caption,
  actions,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack(fallbackHref);
  useAndroidBack(onNavigate);
  return (
    <View className="gap-3">
      {navigation && (
        <View className="flex-row items-center pr-11">
          <IconButton
            icon={NAVIGATION_ICONS[navigation]}
            label={t(`actions.${navigation}`)}
            onPress={onNavigate ?? goBack}
          />
          <Text variant="label" className="flex-1 text-center">
            {caption}
          </Text>
        </View>
      )}
      <View className="flex-row flex-wrap items-center justify-between gap-2 px-1">
        <View className="max-w-full">
          {label ? <Text variant="label">{label}</Text> : null}
          <Text variant="title" role="heading">
            {title}
          </Text>
        </View>
        {actions ? <View className="flex-row items-center gap-2.5">{actions}</View> : null}
      </View>
      {description ? (
        <Text tone="muted" className="-mt-2 px-1 pb-1">
          {description}
        </Text>
      ) : null}
    </View>
  );
}
