import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { addDays } from '@/domain/calendar';
import { useToday } from '@/hooks/time/useToday';
import type { Offer } from '@/services/billing';
import { formatPrice } from '@/utils/format';

interface PurchaseButtonProps {
  offer: Offer;
  isLoading: boolean;
  onPress: () => void;
}

/** The purchase button, with the terms that pressing it accepts. */
export function PurchaseButton({ offer, isLoading, onPress }: PurchaseButtonProps): ReactElement {
  const { t } = useTranslation('subscription', { keyPrefix: 'paywall' });
  const today = useToday();
  const price = formatPrice(offer.price, offer.currencyCode);
  const hasTrial = offer.trialDays > 0;
  return (
    <>
      <Button
        label={hasTrial ? t('startTrial', { days: offer.trialDays }) : t('subscribe')}
        isLoading={isLoading}
        onPress={onPress}
      />
      <Text variant="caption" tone="muted" className="text-center">
        {hasTrial
          ? t('trialTerms', { price, date: addDays(today, offer.trialDays) })
          : t(`terms.${offer.product}`, { price })}
      </Text>
    </>
  );
}
