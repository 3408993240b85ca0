import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountFields } from '@/components/account/AccountFields';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { TextButton } from '@/components/ui/TextButton';
import { calculateAge } from '@/domain/calendar';
import { useAccount } from '@/hooks/account/useAccount';
import { useAccountForm } from '@/hooks/account/useAccountForm';
import { useAuth } from '@/hooks/account/useAuth';
import { useOnboarding } from '@/hooks/account/useOnboarding';
import { useToday } from '@/hooks/time/useToday';
import type { AccountUpdate } from '@/services/api/account';

import { OnboardingHeader } from './OnboardingHeader';

export function AboutStep(): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const { signOut } = useAuth();
  const { resetStep } = useOnboarding();
  const { form, isSaving, saveAccount } = useAccountForm();
  const today = useToday();
  const hasDateOfBirth = useAccount().dateOfBirth !== null;
  const [unconfirmedValues, setUnconfirmedValues] = useState<AccountUpdate | null>(null);

  function saveAndContinue(values: AccountUpdate): void {
    setUnconfirmedValues(null);
    saveAccount(values, resetStep);
  }

  // The date of birth is write-once, so the player confirms it before the first save.
  const submit = form.handleSubmit((values) =>
    hasDateOfBirth ? saveAndContinue(values) : setUnconfirmedValues(values),
  );

  return (
    <Screen
      footer={
        <Button
          label={t('common:actions.continue')}
          isLoading={isSaving}
          onPress={() => void submit()}
        />
      }
    >
      <OnboardingHeader step="about" />
      <AccountFields control={form.control} />
      <Notice message={t('about.disclaimer')} />
      <TextButton label={t('about.signOut')} tone="muted" onPress={() => void signOut()} />
      {unconfirmedValues && (
        <ConfirmSheet
          visible
          title={t('about.confirmTitle', {
            age: calculateAge(unconfirmedValues.dateOfBirth, today),
          })}
          message={t('about.confirmMessage', { date: unconfirmedValues.dateOfBirth })}
          confirmLabel={t('about.confirm')}
          cancelLabel={t('about.change')}
          onConfirm={() => saveAndContinue(unconfirmedValues)}
          onCancel={() => setUnconfirmedValues(null)}
        />
      )}
    </Screen>
  );
}
