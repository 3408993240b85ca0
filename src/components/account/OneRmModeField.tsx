import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Notice } from '@/components/ui/Notice';
import { canTestOneRm } from '@/domain/progression/oneRm';
import { usePlayerAge } from '@/hooks/account/useAccount';
import { useProfileEditor } from '@/hooks/account/useProfileEditor';

const MODE_OPTIONS = [
  { value: 'estimated', icon: 'trending-up' },
  { value: 'tested', icon: 'trophy' },
] as const;

/** Saves the choice to the profile at once. */
export function OneRmModeField(): ReactElement | null {
  const { t } = useTranslation('account', { keyPrefix: 'oneRmMode' });
  const age = usePlayerAge();
  const { profile, saveProfile } = useProfileEditor();
  if (!profile) return null;
  if (!canTestOneRm(age)) return <Notice message={t('youthNote')} />;

  return (
    <ChoiceGroup
      label={t('label')}
      options={MODE_OPTIONS.map(({ value, icon }) => ({
        value,
        icon,
        label: t(value),
        description: t(`${value}Description`),
      }))}
      value={profile.oneRmMode}
      onChange={(oneRmMode) => saveProfile({ ...profile, oneRmMode })}
    />
  );
}
