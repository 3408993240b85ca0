import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/form/FormTextField';
import { parseJoinCode } from '@/domain/clubs/joinCodes';
import { usePartnerOfferLookup } from '@/hooks/teams/useClubs';
import { useFormErrors } from '@/hooks/ui/useFormErrors';
import { useJoinTeamByCode } from '@/hooks/teams/useTeamActions';
import type { PartnerOffer } from '@/services/api/clubs';
import type { Team } from '@/types/records';

import { TeamErrorNotice } from './TeamErrorNotice';

interface JoinCodeFormProps {
  initialCode: string;
  onJoined: (team: Team) => void;
  onPartnerOffer: (offer: PartnerOffer, code: string) => void;
}

/** One field for an invite code, an organiser code or a partner club's code. */
export function JoinCodeForm({
  initialCode,
  onJoined,
  onPartnerOffer,
}: JoinCodeFormProps): ReactElement {
  const { t } = useTranslation('teams');
  const form = useForm({ defaultValues: { code: initialCode } });
  const onError = useFormErrors(form);
  const joinTeam = useJoinTeamByCode();
  const offerLookup = usePartnerOfferLookup();
  const code = parseJoinCode(useWatch({ control: form.control, name: 'code' }));
  const kind = code?.kind ?? 'invite';
  const mutation = kind === 'club' ? offerLookup : joinTeam;

  const submit = form.handleSubmit(() => {
    if (code === null || mutation.isPending) return;
    if (code.kind === 'club') {
      offerLookup.mutate(code.value, { onSuccess: onPartnerOffer, onError });
    } else {
      joinTeam.mutate(code.value, { onSuccess: onJoined, onError });
    }
  });

  return (
    <>
      <FormTextField
        control={form.control}
        name="code"
        rules={{ validate: (text) => parseJoinCode(text) !== null || t('code.invalid') }}
        label={t('code.label')}
        hint={initialCode === '' ? t('code.hint') : t('code.fromLink')}
        icon="key"
        isMonospaced
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => void submit()}
      />
      {form.formState.errors.root && <TeamErrorNotice error={mutation.error} />}
      <Button
        label={t(`code.submit.${kind}`)}
        isLoading={mutation.isPending}
        onPress={() => void submit()}
      />
    </>
  );
}
