import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SubscriptionChip } from '@/components/subscription/SubscriptionChip';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { needsParentApproval } from '@/domain/account/planAccess';
import { useAccount } from '@/hooks/account/useAccount';
import { useNow } from '@/hooks/time/useNow';
import { useSync } from '@/hooks/sync/useSync';
import { useToday } from '@/hooks/time/useToday';
import { formatRelativeTime } from '@/utils/format';

export function AccountSettings(): ReactElement {
  const { t } = useTranslation(['settings', 'subscription', 'account', 'auth']);
  const router = useRouter();
  const account = useAccount();
  const needsParent = needsParentApproval(account, useToday());
  const { unsentCount, lastSyncedAt } = useSync();
  const now = useNow(60_000);
  const lastSyncText = lastSyncedAt
    ? t('rows.synced', { time: formatRelativeTime(lastSyncedAt, now) })
    : undefined;

  return (
    <>
      <SectionLabel>{t('sections.account')}</SectionLabel>
      <ListGroup>
        <ListRow
          icon="star"
          title={t('subscription:status.title')}
          trailing={<SubscriptionChip />}
          onPress={() => router.push('/settings/subscription')}
        />
        {needsParent && (
          <ListRow
            icon="shield-checkmark"
            title={t('rows.approval')}
            subtitle={t(`account:approval.${account.approval}.title`)}
            onPress={() => router.push('/settings/approval')}
          />
        )}
        <ListRow
          icon="key"
          title={t('auth:passkeys.title')}
          onPress={() => router.push('/settings/passkeys')}
        />
        <ListRow
          icon="cloud-done"
          title={t('rows.sync')}
          subtitle={unsentCount > 0 ? t('rows.unsent', { count: unsentCount }) : lastSyncText}
          onPress={() => router.push('/settings/sync')}
        />
        <ListRow
          icon="download"
          title={t('export.title')}
          onPress={() => router.push('/settings/export')}
        />
        <ListRow
          icon="trash"
          tone="danger"
          title={t('deleteAccount.title')}
          onPress={() => router.push('/settings/delete-account')}
        />
      </ListGroup>
    </>
  );
}
