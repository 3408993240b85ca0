import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { FormTextField } from '@/components/ui/form/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { usePlayerCountry } from '@/hooks/account/useAccount';
import { useFormErrors } from '@/hooks/ui/useFormErrors';
import { useNameRules } from '@/hooks/ui/useNameRules';
import { useSheetDiscardGuard } from '@/hooks/ui/useSheetDiscardGuard';
import { useCreateTeam } from '@/hooks/teams/useTeamActions';
import type { ClubSummary } from '@/services/api/clubs';
import type { Team } from '@/types/records';

import { NewClubFields, type NewTeamValues } from './NewClubFields';
import { TeamErrorNotice } from './TeamErrorNotice';

const SUGGESTED_NAMES = ['first', 'second', 'women', 'veterans', 'colts'] as const;

interface NewTeamSheetProps {
  /** Null adds a club along with the team. */
  club: ClubSummary | null;
  initialClubName: string;
  partnerCode: string | null;
  onCreated: (team: Team) => void;
  onSelectExisting: (club: ClubSummary) => void;
  onClose: () => void;
}

export function NewTeamSheet({
  club,
  initialClubName,
  partnerCode,
  onCreated,
  onSelectExisting,
  onClose,
}: NewTeamSheetProps): ReactElement {
  const { t } = useTranslation('teams');
  const country = usePlayerCountry();
  const form = useForm<NewTeamValues>({
    defaultValues: { clubName: initialClubName, town: '', name: '' },
  });
  const onError = useFormErrors(form);
  const createTeam = useCreateTeam();
  const { guard, requestClose } = useSheetDiscardGuard(form.formState.isDirty, onClose);

  const submit = form.handleSubmit(({ clubName, town, name }) =>
    createTeam.mutate(
      {
        club: club?.id ?? { name: clubName, town: town.trim() || null, country },
        name,
        partnerCode,
      },
      { onSuccess: onCreated, onError },
    ),
  );

  return (
    <>
      <Sheet
        visible={!guard.isConfirming}
        label={club?.name}
        title={t(club ? 'create.teamTitle' : 'create.clubTitle')}
        onClose={requestClose}
        footer={
          <>
            {form.formState.errors.root && <TeamErrorNotice error={createTeam.error} />}
            <Button
              label={t('create.submit')}
              isLoading={createTeam.isPending}
              onPress={() => void submit()}
            />
          </>
        }
      >
        {!club && <NewClubFields control={form.control} onSelectExisting={onSelectExisting} />}
        <FormTextField
          control={form.control}
          name="name"
          rules={useNameRules(t('teamNameRequired'))}
          label={t('teamName')}
          hint={t('create.organiserHint')}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <View className="-mt-2 flex-row flex-wrap gap-x-1.5">
          {SUGGESTED_NAMES.map((key) => {
            const name = t(`create.suggestions.${key}`);
            return (
              <Chip
                key={key}
                label={name}
                tone="default"
                onPress={() => form.setValue('name', name, { shouldValidate: true })}
              />
            );
          })}
        </View>
      </Sheet>
      <DiscardSheet guard={guard} />
    </>
  );
}
