import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ErrorState } from '@/components/ui/ErrorState';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { TextField } from '@/components/ui/TextField';
import { searchClubs } from '@/domain/clubs/clubSearch';
import { usePlayerCountry } from '@/hooks/account/useAccount';
import { useClubIndex } from '@/hooks/teams/useClubs';
import type { ClubSummary } from '@/services/api/clubs';

import { ClubList } from './ClubList';

interface ClubSearchProps {
  onSelect: (club: ClubSummary) => void;
  /** Receives the search text, as a first guess at the new club's name. */
  onAddClub: (name: string) => void;
}

export function ClubSearch({ onSelect, onAddClub }: ClubSearchProps): ReactElement {
  const { t } = useTranslation(['teams', 'common']);
  const { data: index, isError, refetch } = useClubIndex();
  const country = usePlayerCountry();
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  const clubs = useMemo(() => searchClubs(index ?? [], query), [index, query]);

  function selectClub(club: ClubSummary): void {
    Keyboard.dismiss();
    onSelect(club);
  }

  return (
    <>
      <TextField
        label={t('search.label')}
        isLabelHidden
        placeholder={t('search.placeholder')}
        icon="search"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="search"
        value={text}
        onChangeText={setText}
      />
      {!index && isError && (
        <ErrorState title={t('search.loadFailed')} onRetry={() => void refetch()} />
      )}
      {!index && !isError && <Skeleton count={2} />}
      {clubs.length > 0 && <ClubList clubs={clubs} onSelect={selectClub} />}
      {index && query !== '' && clubs.length === 0 && (
        <Notice
          icon="search"
          message={t('search.noMatch', { query, country: t(`common:countries.${country}`) })}
        />
      )}
      {index && (
        <ListGroup>
          <ListRow
            icon="add"
            tone="accent"
            title={t('search.addClub')}
            subtitle={t('search.addClubHint')}
            onPress={() => onAddClub(text.trim())}
          />
        </ListGroup>
      )}
    </>
  );
}
