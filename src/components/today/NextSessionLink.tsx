import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '@/components/ui/TextButton';
import { getSessionHref } from '@/components/week/getSessionHref';
import { SESSION_ICONS } from '@/components/week/sessionIcons';
import type { PlannedSession } from '@/domain/planning/types';
import { getSessionTitle } from '@/utils/sessionText';

export function NextSessionLink({ session }: { session: PlannedSession }): ReactElement {
  const { t } = useTranslation('today');
  const router = useRouter();
  return (
    <TextButton
      label={t('nextSession', { name: getSessionTitle(session.template), date: session.date })}
      icon={SESSION_ICONS[session.type]}
      className="-my-2 self-start"
      onPress={() => router.push(getSessionHref(session))}
    />
  );
}
