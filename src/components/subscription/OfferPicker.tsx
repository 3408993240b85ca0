import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TrailingRow } from '@/components/ui/TrailingRow';
import { calculateMonthlyEquivalent, calculateSavingPercent } from '@/domain/account/pricing';
import type { Offer, SubscriptionProduct } from '@/services/billing';
import { formatPrice } from '@/utils/format';
import { joinClassNames } from '@/utils/joinClassNames';

interface OfferPickerProps {
  offers: Offer[];
  selectedProduct: SubscriptionProduct;
  onSelect: (product: SubscriptionProduct) => void;
}

export function OfferPicker({ offers, selectedProduct, onSelect }: OfferPickerProps): ReactElement {
  const { t } = useTranslation('subscription');
  const monthlyOffer = offers.find(({ product }) => product === 'monthly');

  return (
    <View role="radiogroup" aria-label={t('paywall.offers')} className="gap-2">
      {offers.map(({ product, price, currencyCode }) => {
        const isSelected = product === selectedProduct;
        const isYearly = product === 'yearly';
        const savingPercent =
          isYearly && monthlyOffer ? calculateSavingPercent(price, monthlyOffer.price) : 0;
        return (
          <Pressable
            key={product}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(product)}
            className={joinClassNames(
              'flex-row items-center gap-3 rounded-lg border-2 border-b-4 bg-surface px-3.5 py-2 active:opacity-70',
              isSelected ? 'border-accent-text' : 'border-border',
            )}
          >
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={24}
              tone={isSelected ? 'accent' : 'muted'}
            />
            <TrailingRow
              className="flex-1"
              trailing={<Text variant="figureMedium">{formatPrice(price, currencyCode)}</Text>}
            >
              <View className="flex-row flex-wrap items-center gap-x-2">
                <Text variant="subheading">{t(`products.${product}`)}</Text>
                {savingPercent > 0 && (
                  <Chip tone="accent" label={t('paywall.saving', { percent: savingPercent })} />
                )}
              </View>
              <Text variant="caption" tone="muted">
                {isYearly
                  ? t('paywall.perMonth', {
                      price: formatPrice(calculateMonthlyEquivalent(price), currencyCode),
                    })
                  : t('paywall.billedMonthly')}
              </Text>
            </TrailingRow>
          </Pressable>
        );
      })}
    </View>
  );
}
