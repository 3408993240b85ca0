import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { getClubInitials } from '@/domain/clubs/clubNames';

/** A club's initials in the shape of a crest. */
export function ClubBadge({ name }: { name: string }): ReactElement {
  return (
    <View
      aria-hidden
      className="h-10 w-9 items-center justify-center rounded-b-[18px] rounded-t-[8px] bg-club-soft"
    >
      <Text variant="button" tone="club" allowFontScaling={false}>
        {getClubInitials(name)}
      </Text>
    </View>
  );
}
