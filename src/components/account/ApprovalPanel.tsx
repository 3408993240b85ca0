import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { TextButton } from '@/components/ui/TextButton';
import { useAccount } from '@/hooks/account/useAccount';
import { useRequestApproval } from '@/hooks/account/useAccountActions';
import { useErrorMessage } from '@/hooks/ui/useErrorMessage';
import { showToast } from '@/store/toastStore';

import { ParentEmailForm } from './ParentEmailForm';

const DECISION_ROWS = {
  pending: { icon: 'hourglass', tone: 'warning', detailKey: 'decisionPending' },
  declined: { icon: 'close', tone: 'danger', detailKey: 'decisionDeclined' },
  approved: { icon: 'checkmark', tone: 'success', detailKey: 'decisionApproved' },
} as const;

/** Asks for a parent's address, then tracks the request, with resend and change of address. */
export function ApprovalPanel(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { approval, parentEmail } = useAccount();
  const getErrorMessage = useErrorMessage();
  const approvalRequest = useRequestApproval();
  const [isEditing, setIsEditing] = useState(false);

  if (approval === 'none' || parentEmail === null || isEditing) {
    return (
      <>
        <ParentEmailForm onSent={() => setIsEditing(false)} />
        {isEditing && (
          <TextButton
            label={t('common:actions.cancel')}
            tone="muted"
            onPress={() => setIsEditing(false)}
          />
        )}
      </>
    );
  }

  const { icon, tone, detailKey } = DECISION_ROWS[approval];
  const isApproved = approval === 'approved';
  const showSentToast = (): void =>
    showToast({ message: t('approval.sent', { email: parentEmail }) });

  return (
    <>
      <ListGroup>
        <ListRow
          icon="checkmark"
          tone="success"
          title={t('approval.steps.sent')}
          subtitle={parentEmail}
        />
        <ListRow
          icon={icon}
          tone={tone}
          title={t('approval.steps.decision')}
          subtitle={t(`approval.steps.${detailKey}`)}
        />
        <ListRow
          icon={isApproved ? 'lock-open' : 'lock-closed'}
          tone={isApproved ? 'success' : 'muted'}
          title={t('approval.steps.unlock')}
          subtitle={t('approval.steps.unlockDetail')}
        />
      </ListGroup>
      {approvalRequest.isError && (
        <Notice tone="danger" message={getErrorMessage(approvalRequest.error)} />
      )}
      {!isApproved && (
        <>
          <Button
            label={t('approval.resend')}
            icon="mail"
            variant="secondary"
            isLoading={approvalRequest.isPending}
            onPress={() => approvalRequest.mutate(parentEmail, { onSuccess: showSentToast })}
          />
          <TextButton label={t('approval.change')} onPress={() => setIsEditing(true)} />
        </>
      )}
    </>
  );
}
