import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getLaterDate } from '@/domain/calendar';
import {
  createFirstDraft,
  createNextDraft,
  type FixtureDraft,
  getStatusAfterMove,
  isDuplicateFixture,
} from '@/domain/fixtures/fixtureDrafts';
import type { FixtureEntry } from '@/domain/fixtures/fixtureList';
import { playHaptic } from '@/services/haptics';
import { showToast } from '@/store/toastStore';
import type { Fixture } from '@/types/records';
import { createId } from '@/utils/createId';

import { useCurrentSeason } from './useCurrentSeason';
import { type DiscardGuard, useDiscardGuard } from './useDiscardGuard';
import { useSaveFixture } from './useFixtureActions';
import { useFixtureEntries } from './useFixtureEntries';
import { useFormErrors } from './useFormErrors';
import { useGoBack } from './useGoBack';
import { useToday } from './useToday';

/** The `list` of a game that belongs to the player alone. Any other value is a team's id. */
export const EXTRA_GAMES = 'extra';

export interface FixtureValues extends FixtureDraft {
  list: string;
}

interface FixtureForm {
  form: UseFormReturn<FixtureValues>;
  guard: DiscardGuard;
  /** The failure of the last save, unless a field shows it. */
  saveError: Error | null;
  /** The game that `saveAndAddAnother` last added. */
  lastAdded: Fixture | null;
  isSaving: boolean;
  saveAndClose(): void;
  saveAndAddAnother(): void;
}

function selectListFixtures(entries: FixtureEntry[], list: string): Fixture[] {
  return entries
    .filter(({ team }) => (team?.id ?? EXTRA_GAMES) === list)
    .map(({ fixture }) => fixture);
}

/** Edits `original`, or without it adds games, starting in `initialList`. */
export function useFixtureForm(initialList: string, original?: Fixture): FixtureForm {
  const { t } = useTranslation('fixtures');
  const goBack = useGoBack('/fixtures');
  const today = useToday();
  const seasonStart = useCurrentSeason()?.seasonStart ?? today;
  const entries = useFixtureEntries();
  const saveFixture = useSaveFixture();
  // The id outlives a failed save, so a retry after a lost response adds no copy.
  const [id, setId] = useState(() => original?.id ?? createId());
  const [lastAdded, setLastAdded] = useState<Fixture | null>(null);
  const [initialDraft] = useState(
    () =>
      original ??
      createFirstDraft(selectListFixtures(entries, initialList), getLaterDate(seasonStart, today)),
  );
  const form = useForm<FixtureValues>({ defaultValues: { ...initialDraft, list: initialList } });
  const guard = useDiscardGuard(form.formState.isDirty);
  const onError = useFormErrors(form);

  function submit(onSaved: (fixture: Fixture, list: string) => void): void {
    void form.handleSubmit(({ list, ...draft }) => {
      const status = getStatusAfterMove(original ?? draft, draft.date);
      const fixture = { ...draft, id, opponent: draft.opponent.trim(), status };
      if (isDuplicateFixture(fixture, selectListFixtures(entries, list))) {
        form.setError('opponent', { message: t('form.duplicate') });
        return;
      }
      saveFixture.mutate(
        { teamId: list === EXTRA_GAMES ? null : list, fixture },
        { onSuccess: () => onSaved(fixture, list), onError },
      );
    })();
  }

  function close({ opponent, date }: Fixture): void {
    showToast({ message: t('form.saved', { opponent, date }) });
    guard.allowLeaving();
    goBack();
  }

  function startNextGame(fixture: Fixture, list: string): void {
    playHaptic('success');
    setLastAdded(fixture);
    setId(createId());
    const nextDraft = createNextDraft(selectListFixtures(entries, list), fixture);
    form.reset({ ...nextDraft, list }, { keepFieldsRef: true });
    form.setFocus('opponent');
  }

  return {
    form,
    guard,
    saveError: form.formState.errors.root ? saveFixture.error : null,
    lastAdded,
    isSaving: saveFixture.isPending,
    saveAndClose: () => submit(close),
    saveAndAddAnother: () => submit(startNextGame),
  };
}
