import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { PlannedSession } from '@/domain/planning/types';
import { formatDate } from '@/utils/formatDate';
import { getSessionTitle } from '@/utils/sessionText';

export function SessionPreviewHeader({
  session,
}: {
  session: PlannedSession | undefined;
}): ReactElement {
  const { t } = useTranslation('week');
  return (
    <ScreenHeader
      navigation="back"
      fallbackHref="/week"
      label={session && formatDate(session.date, 'longDate')}
      title={session ? getSessionTitle(session.template) : t('preview.missing.header')}
    />
  );
}
