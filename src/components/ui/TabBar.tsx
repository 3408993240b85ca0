import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from 'expo-router/js-tabs';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { playHaptic } from '@/services/haptics';
import { joinClassNames } from '@/utils/joinClassNames';

import { BottomFade } from './BottomFade';
import { Icon } from './Icon';
import { Text } from './Text';

export const TABS = [
  { routeName: 'index', labelKey: 'today', icon: 'flash' },
  { routeName: 'week', labelKey: 'week', icon: 'calendar' },
  { routeName: 'fixtures', labelKey: 'fixtures', icon: 'american-football' },
  { routeName: 'progress', labelKey: 'progress', icon: 'stats-chart' },
  { routeName: 'safety', labelKey: 'safety', icon: 'medkit' },
] as const;

/** Floats over the screens, and reports its height so that `Screen` can pad its content. */
export function TabBar({ state, emitter, navigateToTab, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation('ui');
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const selectedKey = state.routes[state.index]?.key;

  function selectTab(routeKey: string): void {
    playHaptic('selection');
    const event = emitter.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (routeKey !== selectedKey && !event.defaultPrevented) navigateToTab(routeKey);
  }

  return (
    <View
      className="absolute inset-x-0 bottom-0 items-center px-3"
      style={{ paddingBottom: Math.max(insets.bottom, 12) }}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
    >
      <BottomFade opaqueOffset={0.6} className="-top-4 bottom-0" />
      <View
        role="tablist"
        className="w-full max-w-[480px] flex-row rounded-xl border-2 border-border bg-surface p-1"
      >
        {TABS.map(({ routeName, labelKey, icon }) => {
          const route = state.routes.find(({ name }) => name === routeName);
          if (!route) return null;
          const isSelected = route.key === selectedKey;
          const tone = isSelected ? 'accent' : 'muted';
          const label = t(`tabs.${labelKey}`);
          return (
            <Pressable
              key={routeName}
              role="tab"
              aria-selected={isSelected}
              aria-label={label}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={() => selectTab(route.key)}
              className={joinClassNames(
                'min-h-14 flex-1 items-center justify-center gap-0.5 rounded-lg active:opacity-70',
                isSelected ? 'bg-accent-soft' : 'bg-surface',
              )}
            >
              <Icon name={icon} size={22} tone={tone} />
              {/* As in the system's tab bars, large text is served by the large content viewer. */}
              <Text
                variant="micro"
                tone={tone}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.2}
              >
                {label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
