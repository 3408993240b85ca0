import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountFields } from '@/components/account/AccountFields';
import { SettingsHeader } from '@/components/settings/SettingsHeader';
import { Button } from '@/components/ui/Button';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { Screen } from '@/components/ui/Screen';
import { useAccountForm } from '@/hooks/account/useAccountForm';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useGoBack } from '@/hooks/ui/useGoBack';
import { showToast } from '@/store/toastStore';

export default function ProfileSettingsRoute(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { form, isSaving, saveAccount } = useAccountForm();
  const guard = useDiscardGuard(form.formState.isDirty);
  const goBack = useGoBack('/settings');

  function handleSaved(): void {
    showToast({ message: t('profile.saved') });
    guard.allowLeaving();
    goBack();
  }

  const submit = form.handleSubmit((values) => saveAccount(values, handleSaved));

  return (
    <Screen
      footer={
        <Button
          label={t('common:actions.save')}
          isLoading={isSaving}
          onPress={() => void submit()}
        />
      }
    >
      <SettingsHeader title={t('profile.title')} />
      <AccountFields control={form.control} />
      <DiscardSheet guard={guard} />
    </Screen>
  );
}
