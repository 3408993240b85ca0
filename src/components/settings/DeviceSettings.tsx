import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Toggle } from '@/components/ui/Toggle';
import { usePreferencesStore } from '@/store/preferencesStore';

const THEME_OPTIONS = [
  { value: 'system', icon: 'phone-portrait' },
  { value: 'dark', icon: 'moon' },
  { value: 'light', icon: 'sunny' },
] as const;

export function DeviceSettings(): ReactElement {
  const { t } = useTranslation('settings');
  const router = useRouter();
  const preferences = usePreferencesStore();
  return (
    <>
      <SectionLabel>{t('sections.app')}</SectionLabel>
      <ListGroup>
        <ListRow
          icon="notifications"
          title={t('rows.reminders')}
          subtitle={t('rows.remindersDetail')}
          onPress={() => router.push('/settings/reminders')}
        />
        <Toggle
          icon="volume-high"
          label={t('rows.sound')}
          description={t('rows.soundDetail')}
          value={preferences.isSoundOn}
          onChange={(isSoundOn) => usePreferencesStore.setState({ isSoundOn })}
        />
      </ListGroup>
      <SegmentedControl
        label={t('theme.label')}
        options={THEME_OPTIONS.map(({ value, icon }) => ({
          value,
          icon,
          label: t(`theme.${value}`),
        }))}
        value={preferences.theme}
        onChange={(theme) => usePreferencesStore.setState({ theme })}
        className="mt-2"
      />
    </>
  );
}
