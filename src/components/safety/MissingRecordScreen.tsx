import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useOpenSafetyTab } from '@/hooks/safety/useOpenSafetyTab';

import { SafetyScreen } from './SafetyScreen';

/** Shown for a link to a case or report that this phone does not hold. */
export function MissingRecordScreen({
  subject,
}: {
  subject: 'notFound' | 'headInjury.noCase';
}): ReactElement {
  const { t } = useTranslation('safety');
  const openSafetyTab = useOpenSafetyTab();
  return (
    <SafetyScreen>
      <ScreenHeader title={t('tab.title')} navigation="close" fallbackHref="/safety" />
      <EmptyState
        icon="medkit"
        title={t(`${subject}.title`)}
        message={t(`${subject}.message`)}
        action={{ label: t('headInjury.noCase.action'), onPress: openSafetyTab }}
      />
    </SafetyScreen>
  );
}
