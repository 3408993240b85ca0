import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { playHaptic } from '@/services/haptics';
import { joinClassNames } from '@/utils/joinClassNames';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';

interface ToggleProps {
  label: string;
  description?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
}

function SwitchTrack({ isOn }: { isOn: boolean }): ReactElement {
  return (
    <View
      className={joinClassNames(
        'h-8 w-[52px] justify-center rounded-full border-2 px-0.5',
        isOn
          ? 'items-end border-accent-text bg-accent'
          : 'items-start border-text-muted bg-surface-raised',
      )}
    >
      <View
        className={joinClassNames('h-6 w-6 rounded-full', isOn ? 'bg-on-accent' : 'bg-text-muted')}
      />
    </View>
  );
}

/** A list row that is one switch, so that the whole row is the touch target. */
export function Toggle({ label, description, icon, value, onChange }: ToggleProps): ReactElement {
  function handlePress(): void {
    playHaptic('selection');
    onChange(!value);
  }

  return (
    <Pressable
      role="switch"
      aria-checked={value}
      aria-label={label}
      accessibilityHint={description}
      onPress={handlePress}
      className="active:opacity-60"
    >
      <ListRow
        title={label}
        subtitle={description}
        icon={icon}
        trailing={<SwitchTrack isOn={value} />}
      />
    </Pressable>
  );
}
