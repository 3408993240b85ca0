import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { OneRmModeField } from '@/components/account/OneRmModeField';
import { OneRmFields } from '@/components/session/OneRmFields';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { canTestOneRm } from '@/domain/progression/oneRm';
import { usePlayerAge } from '@/hooks/account/useAccount';
import { useOnboarding } from '@/hooks/account/useOnboarding';
import { useProfile } from '@/hooks/account/useProfile';
import { EMPTY_ONE_RM_VALUES, useSaveOneRms } from '@/hooks/progress/useSaveOneRms';

import { OnboardingHeader } from './OnboardingHeader';

export function StrengthStep(): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const { openStep } = useOnboarding();
  const profile = useProfile();
  const saveOneRms = useSaveOneRms();
  const form = useForm({ defaultValues: EMPTY_ONE_RM_VALUES });
  const { isDirty } = form.formState;
  const canEnterOneRms = canTestOneRm(usePlayerAge()) && profile?.equipment === 'gym';

  const submit = form.handleSubmit((values) => {
    if (profile && isDirty) saveOneRms(values, profile.oneRmMode);
    // The saved values become the defaults, so that passing this step again saves no duplicates.
    form.reset(values);
    openStep('club');
  });

  return (
    <Screen footer={<Button label={t('common:actions.continue')} onPress={() => void submit()} />}>
      <OnboardingHeader step="strength" />
      <OneRmModeField />
      {profile?.equipment === 'home' && <Notice icon="home" message={t('strength.homeNote')} />}
      {canEnterOneRms && (
        <>
          <Text variant="subheading" role="heading" className="mt-2 px-1">
            {t('strength.entries')}
          </Text>
          <Text variant="caption" tone="muted" className="-mt-3 px-1">
            {t('strength.entriesHint')}
          </Text>
          <OneRmFields control={form.control} />
        </>
      )}
    </Screen>
  );
}
