import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import type { ClubSummary } from '@/services/api/clubs';

import { ClubBadge } from './ClubBadge';

interface ClubListProps {
  clubs: ClubSummary[];
  onSelect: (club: ClubSummary) => void;
}

export function ClubList({ clubs, onSelect }: ClubListProps): ReactElement {
  return (
    <ListGroup>
      {clubs.map((club) => (
        <ListRow
          key={club.id}
          title={club.name}
          subtitle={club.town ?? undefined}
          leading={<ClubBadge name={club.name} />}
          onPress={() => onSelect(club)}
        />
      ))}
    </ListGroup>
  );
}
