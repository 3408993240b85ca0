import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createDefaultSeason, type SeasonSettings } from '@/domain/seasons/seasonDefaults';
import { validateSeason } from '@/domain/seasons/seasonValidation';
import { createId } from '@/utils/createId';

import { usePlayerCountry } from '@/hooks/account/useAccount';
import { type DiscardGuard, useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useRecordActions, useRecords } from '@/hooks/store/useRecords';
import { useToday } from '@/hooks/time/useToday';

/** An existing season, or the starting values of a new one. */
export type SeasonDraft = SeasonSettings & { id?: string };

interface SeasonForm {
  form: UseFormReturn<SeasonSettings>;
  guard: DiscardGuard;
  submit(): void;
}

/** Edits `draft`, or without one the usual season of the player's country. */
export function useSeasonForm(draft: SeasonDraft | undefined, onSaved: () => void): SeasonForm {
  const { t } = useTranslation('teams');
  const country = usePlayerCountry();
  const today = useToday();
  const seasons = useRecords('seasons');
  const { saveRecord } = useRecordActions();
  const [id] = useState(() => draft?.id ?? createId());
  const form = useForm<SeasonSettings>({
    defaultValues: draft ?? createDefaultSeason(country, today),
  });
  const guard = useDiscardGuard(form.formState.isDirty);

  const submit = form.handleSubmit((settings) => {
    const otherSeasons = seasons.filter((season) => season.id !== id);
    const problems = validateSeason(settings, otherSeasons);
    for (const { field, code } of problems) {
      form.setError(field, { message: t(`season.problems.${code}`) });
    }
    if (problems.length > 0) return;
    guard.allowLeaving();
    saveRecord('seasons', { ...settings, id });
    onSaved();
  });

  return { form, guard, submit: () => void submit() };
}
