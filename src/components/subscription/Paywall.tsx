import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ErrorState } from '@/components/ui/ErrorState';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useAccount } from '@/hooks/account/useAccount';
import { useOffers, usePurchase } from '@/hooks/subscription/useBilling';
import { useIsNarrow } from '@/hooks/ui/useIsNarrow';
import { useIsShort } from '@/hooks/ui/useIsShort';
import { usePlanAccess } from '@/hooks/subscription/usePlanAccess';
import type { SubscriptionProduct } from '@/services/billing';
import { playHaptic } from '@/services/haptics';
import { showToast } from '@/store/toastStore';

import { OfferPicker } from './OfferPicker';
import { PurchaseButton } from './PurchaseButton';
import { WeekOutline } from './WeekOutline';

const BENEFITS = [
  { key: 'fixtures', icon: 'calendar' },
  { key: 'loads', icon: 'trending-up' },
  { key: 'protection', icon: 'shield-checkmark' },
] as const;

/** Below this width the button and its terms would fill the screen, so they scroll with the rest. */
const STICKY_FOOTER_WIDTH = 260;
/** Below this height the week follows the offers, which it would push out of view. */
const WEEK_FIRST_MIN_HEIGHT = 720;

interface PaywallProps {
  navigation?: 'close';
  onSubscribed?: () => void;
}

export function Paywall({ navigation, onSubscribed }: PaywallProps): ReactElement {
  const { t } = useTranslation('subscription');
  const { entitlement } = useAccount();
  const hasLapsed = usePlanAccess() === 'unpaid' && entitlement !== null;
  const isFooterSticky = !useIsNarrow(STICKY_FOOTER_WIDTH);
  const isShort = useIsShort(WEEK_FIRST_MIN_HEIGHT);
  const offersQuery = useOffers();
  const [selectedProduct, setSelectedProduct] = useState<SubscriptionProduct>('yearly');
  const { purchase, restore, isPending, failure } = usePurchase(() => {
    playHaptic('success');
    showToast({ message: t('paywall.unlocked') });
    onSubscribed?.();
  });
  const offers = offersQuery.data ?? [];
  const offer = offers.find(({ product }) => product === selectedProduct) ?? offers[0];

  const footer = (
    <>
      {failure && (
        <Notice
          tone={failure === 'cancelled' ? 'muted' : 'danger'}
          message={t(`outcomes.${failure}`)}
        />
      )}
      {offer && (
        <PurchaseButton
          offer={offer}
          isLoading={isPending}
          onPress={() => purchase(offer.product)}
        />
      )}
    </>
  );

  return (
    <Screen footer={isFooterSticky && footer}>
      <ScreenHeader
        navigation={navigation}
        label={t(hasLapsed ? 'paywall.expiredLabel' : 'paywall.label')}
        title={t('paywall.title')}
      />
      {!isShort && <WeekOutline />}
      {offersQuery.isPending && <Skeleton count={2} />}
      {offersQuery.isError && (
        <ErrorState title={t('paywall.offersError')} onRetry={() => void offersQuery.refetch()} />
      )}
      {offersQuery.isSuccess && !offer && <Notice message={t('outcomes.unavailable')} />}
      {offer && (
        <OfferPicker
          offers={offers}
          selectedProduct={offer.product}
          onSelect={setSelectedProduct}
        />
      )}
      {!isFooterSticky && footer}
      {isShort && <WeekOutline />}
      <View className="gap-1.5 px-1">
        {BENEFITS.map(({ key, icon }) => (
          <View key={key} className="flex-row items-center gap-2.5">
            <Icon name={icon} size={16} tone="accent" />
            <Text variant="caption" className="flex-1">
              {t(`paywall.benefits.${key}`)}
            </Text>
          </View>
        ))}
      </View>
      {offer && (
        <TextButton
          label={t('paywall.restore')}
          size="small"
          disabled={isPending}
          onPress={restore}
          className="-my-2"
        />
      )}
      <Notice icon="medkit" message={t('paywall.freeNote')} />
    </Screen>
  );
}
