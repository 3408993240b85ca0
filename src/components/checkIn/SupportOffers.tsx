import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { listSupportOffers } from '@/domain/readiness/guidance';
import type { Ratings } from '@/domain/readiness/types';

const OFFER_LINKS = {
  pain: { icon: 'body', href: '/pain/report' },
  illness: { icon: 'thermometer', href: '/illness/report' },
  support: { icon: 'chatbubbles', href: '/guidance/support' },
} as const;

export function SupportOffers({ ratings }: { ratings: Ratings }): ReactElement | null {
  const { t } = useTranslation('checkIn');
  const router = useRouter();
  const offers = listSupportOffers(ratings);
  if (offers.length === 0) return null;

  return (
    <>
      <SectionLabel>{t('support.label')}</SectionLabel>
      <ListGroup>
        {offers.map((offer) => (
          <ListRow
            key={offer}
            icon={OFFER_LINKS[offer].icon}
            title={t(`support.${offer}.title`)}
            subtitle={t(`support.${offer}.subtitle`)}
            onPress={() => router.push(OFFER_LINKS[offer].href)}
          />
        ))}
      </ListGroup>
    </>
  );
}
