import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { canTestOneRm } from '@/domain/progression/oneRm';
import { usePlayerAge } from '@/hooks/account/useAccount';
import { useProfileEditor } from '@/hooks/account/useProfileEditor';

const MODES = ['estimated', 'tested'] as const;

export function OneRmModePicker(): ReactElement | null {
  const { t } = useTranslation('session', { keyPrefix: 'oneRm' });
  const age = usePlayerAge();
  const { profile, saveProfile } = useProfileEditor();

  if (!profile) return null;
  if (!canTestOneRm(age)) return <Notice message={t('minorHint')} />;
  return (
    <SegmentedControl
      label={t('mode')}
      isLabelHidden
      hint={t(`modeHints.${profile.oneRmMode}`)}
      options={MODES.map((mode) => ({ value: mode, label: t(`modes.${mode}`) }))}
      value={profile.oneRmMode}
      onChange={(oneRmMode) => saveProfile({ ...profile, oneRmMode })}
    />
  );
}
