import { openURL } from 'expo-linking';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { toCalendarDate } from '@/domain/calendar';
import { useAccount } from '@/hooks/account/useAccount';
import { useSubscriptionStatus } from '@/hooks/subscription/useSubscriptionStatus';

import { SubscriptionChip } from './SubscriptionChip';

const STORE_SUBSCRIPTIONS_URL = Platform.select({
  ios: 'https://apps.apple.com/account/subscriptions',
  default: 'https://play.google.com/store/account/subscriptions',
});

export function SubscriptionCard(): ReactElement {
  const { t } = useTranslation('subscription');
  const router = useRouter();
  const { entitlement } = useAccount();
  const isExpired = useSubscriptionStatus() === 'expired';
  const paywallAction = { label: t('gate.action'), onPress: () => router.push('/paywall') };

  if (entitlement === null) {
    return (
      <EmptyState
        icon="lock-closed"
        title={t('status.none')}
        message={t('status.noneDetail')}
        action={paywallAction}
      />
    );
  }

  const isStoreSubscription = !isExpired && entitlement.product !== 'clubMonth';
  return (
    <Card variant={isExpired ? 'default' : 'accent'} className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="heading">{t(`products.${entitlement.product}`)}</Text>
        <SubscriptionChip />
      </View>
      <View>
        <Text variant="bodyStrong">
          {t(isExpired ? 'status.ended' : 'status.until', {
            date: toCalendarDate(new Date(entitlement.expiresAt)),
          })}
        </Text>
        <Text tone="muted">{t(isExpired ? 'status.noneDetail' : 'status.offlineNote')}</Text>
      </View>
      {isStoreSubscription ? (
        <Button
          label={t('status.manage')}
          variant="secondary"
          onPress={() => void openURL(STORE_SUBSCRIPTIONS_URL)}
        />
      ) : (
        <Button {...paywallAction} />
      )}
    </Card>
  );
}
