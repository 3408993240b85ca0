import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { FormTextField } from '@/components/ui/form/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { useFormErrors } from '@/hooks/ui/useFormErrors';
import { useNameRules } from '@/hooks/ui/useNameRules';
import { useSheetDiscardGuard } from '@/hooks/ui/useSheetDiscardGuard';
import { useUpdateTeam } from '@/hooks/teams/useTeamActions';
import type { Team } from '@/types/records';

import { TeamErrorNotice } from './TeamErrorNotice';

interface TeamDetailsSheetProps {
  team: Team;
  onClose: () => void;
}

export function TeamDetailsSheet({ team, onClose }: TeamDetailsSheetProps): ReactElement {
  const { t } = useTranslation(['teams', 'common']);
  const form = useForm({ defaultValues: { name: team.name, timeZone: team.timeZone } });
  const onError = useFormErrors(form);
  const updateTeam = useUpdateTeam(team.id);
  const { guard, requestClose } = useSheetDiscardGuard(form.formState.isDirty, onClose);

  const submit = form.handleSubmit(({ name, timeZone }) =>
    updateTeam.mutate({ name, timeZone: timeZone.trim() }, { onSuccess: onClose, onError }),
  );

  return (
    <>
      <Sheet
        visible={!guard.isConfirming}
        label={team.clubName}
        title={t('team.edit')}
        onClose={requestClose}
        footer={
          <>
            {form.formState.errors.root && <TeamErrorNotice error={updateTeam.error} />}
            <Button
              label={t('common:actions.save')}
              isLoading={updateTeam.isPending}
              onPress={() => void submit()}
            />
          </>
        }
      >
        <FormTextField
          control={form.control}
          name="name"
          rules={useNameRules(t('teamNameRequired'))}
          label={t('teamName')}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormTextField
          control={form.control}
          name="timeZone"
          rules={{ required: t('team.timeZoneRequired') }}
          label={t('team.timeZone')}
          hint={t('team.timeZoneHint')}
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Sheet>
      <DiscardSheet guard={guard} />
    </>
  );
}
