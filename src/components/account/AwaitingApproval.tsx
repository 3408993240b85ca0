import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAccount } from '@/hooks/account/useAccount';

import { ApprovalPanel } from './ApprovalPanel';

export function AwaitingApproval({ navigation }: { navigation?: 'back' | 'close' }): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'approval' });
  const { approval } = useAccount();
  return (
    <Screen>
      <ScreenHeader
        navigation={navigation}
        label={t('label')}
        title={t(`${approval}.title`)}
        description={t(`${approval}.message`)}
      />
      <ApprovalPanel />
      {approval !== 'approved' && <Notice icon="medkit" message={t('safetyNote')} />}
    </Screen>
  );
}
