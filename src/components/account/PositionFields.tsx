import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import {
  changePosition,
  createDefaultProfile,
  isForward,
  POSITION_GROUPS,
} from '@/domain/account/profile';
import { usePlayerAge } from '@/hooks/account/useAccount';
import { useIsNarrow } from '@/hooks/ui/useIsNarrow';
import { useProfileEditor } from '@/hooks/account/useProfileEditor';
import { playHaptic } from '@/services/haptics';
import type { PositionGroup } from '@/types/records';
import { joinClassNames } from '@/utils/joinClassNames';

const LINEOUT_ROLES = ['jumper', 'lifter', 'both', 'neither'] as const;
const TWO_COLUMN_WIDTH = 260;

interface PositionCardProps {
  group: PositionGroup;
  isSelected: boolean;
  onPress: () => void;
}

function PositionCard({ group, isSelected, onPress }: PositionCardProps): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const isSingleColumn = useIsNarrow(TWO_COLUMN_WIDTH);
  const name = t(`common:positionGroups.${group}`);
  const emphasis = t(`position.emphasis.${group}`);
  const tone = isSelected ? 'accent' : 'muted';
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={name}
      accessibilityHint={emphasis}
      onPress={onPress}
      className={joinClassNames(
        'grow gap-0.5 rounded-lg border-2 border-b-[6px] bg-surface p-3 active:opacity-70',
        isSingleColumn ? 'basis-full' : 'basis-[40%]',
        isSelected ? 'border-accent-text' : 'border-border',
      )}
    >
      <View className="flex-row items-center justify-between">
        <Text variant="figure" tone={tone} className="shrink">
          {t(`position.shirts.${group}`)}
        </Text>
        <Icon name={isSelected ? 'checkmark-circle' : 'shirt-outline'} tone={tone} />
      </View>
      <Text variant="subheading">{name}</Text>
      <Text variant="caption" tone="muted">
        {emphasis}
      </Text>
    </Pressable>
  );
}

/** Saves each choice to the profile at once. The first choice creates the profile. */
export function PositionFields({ error }: { error?: string }): ReactElement {
  const { t } = useTranslation('account');
  const age = usePlayerAge();
  const { profile, saveProfile } = useProfileEditor();

  function selectPosition(group: PositionGroup): void {
    playHaptic('selection');
    saveProfile(profile ? changePosition(profile, group) : createDefaultProfile(group, age));
  }

  return (
    <>
      <Field label={t('position.label')} isLabelHidden error={error}>
        <View
          role="radiogroup"
          aria-label={t('position.label')}
          className="flex-row flex-wrap gap-2"
        >
          {POSITION_GROUPS.map((group) => (
            <PositionCard
              key={group}
              group={group}
              isSelected={group === profile?.positionGroup}
              onPress={() => selectPosition(group)}
            />
          ))}
        </View>
      </Field>
      {profile && isForward(profile.positionGroup) && (
        <SegmentedControl
          label={t('lineout.label')}
          hint={t('lineout.hint')}
          options={LINEOUT_ROLES.map((value) => ({ value, label: t(`lineout.${value}`) }))}
          value={profile.lineoutRole}
          onChange={(lineoutRole) => saveProfile({ ...profile, lineoutRole })}
        />
      )}
    </>
  );
}
