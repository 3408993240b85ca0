import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { ListGroup } from '@/components/ui/ListGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Toggle } from '@/components/ui/Toggle';
import { SESSION_LENGTHS, VETERAN_AGE } from '@/domain/account/profile';
import { usePlayerAge } from '@/hooks/account/useAccount';
import { useProfileEditor } from '@/hooks/account/useProfileEditor';
import { formatMinutes } from '@/utils/format';

const EQUIPMENT_OPTIONS = [
  { value: 'gym', icon: 'barbell' },
  { value: 'home', icon: 'home' },
] as const;

/** Saves each choice to the profile at once. */
export function TrainingFields(): ReactElement | null {
  const { t } = useTranslation(['account', 'common']);
  const age = usePlayerAge();
  const { profile, saveProfile } = useProfileEditor();
  if (!profile) return null;

  return (
    <>
      <ChoiceGroup
        label={t('training.equipment')}
        options={EQUIPMENT_OPTIONS.map(({ value, icon }) => ({
          value,
          icon,
          label: t(`common:equipment.${value}`),
          description: t(`training.${value}`),
        }))}
        value={profile.equipment}
        onChange={(equipment) => saveProfile({ ...profile, equipment })}
      />
      <SegmentedControl
        label={t('training.length')}
        hint={t('training.lengthHint')}
        options={SESSION_LENGTHS.map((value) => ({ value, label: formatMinutes(value) }))}
        value={profile.sessionMinutes}
        onChange={(sessionMinutes) => saveProfile({ ...profile, sessionMinutes })}
        className="my-2"
      />
      {age >= VETERAN_AGE && (
        <ListGroup>
          <Toggle
            label={t('training.over35')}
            description={t('training.over35Description')}
            value={profile.over35}
            onChange={(over35) => saveProfile({ ...profile, over35 })}
          />
        </ListGroup>
      )}
    </>
  );
}
