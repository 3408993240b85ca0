import { useRouter } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { MessageScreen } from '@/components/ui/MessageScreen';
import { Text } from '@/components/ui/Text';
import { parseJoinCode } from '@/domain/clubs/joinCodes';
import { useAppStage } from '@/hooks/root/useAppStage';
import { setPendingCode } from '@/store/pendingCodeStore';

import { CodeText } from './CodeText';

/** Where an invite or club link opens. Before sign-up is complete, it keeps the code for later. */
export function LinkLanding({ codeText }: { codeText: string }): ReactElement | null {
  const { t } = useTranslation(['teams', 'common']);
  const router = useRouter();
  const isReady = useAppStage() === 'ready';
  const code = parseJoinCode(codeText);
  const codeValue = code?.value;

  useEffect(() => {
    if (codeValue === undefined) return;
    if (!isReady) return setPendingCode(codeValue);
    // A redirect would mount a second set of tabs above those of a running app.
    router.dismissTo(
      { pathname: '/teams/find', params: { code: codeValue } },
      { withAnchor: true },
    );
  }, [codeValue, isReady, router]);

  if (isReady && code) return null;

  return (
    <MessageScreen
      label={t('common:appName')}
      title={t(`link.${code?.kind ?? 'invalid'}.title`)}
      message={t(`link.${code?.kind ?? 'invalid'}.message`)}
      isFailure={code === null}
      footer={<Button label={t('common:actions.continue')} onPress={() => router.dismissTo('/')} />}
    >
      {code && (
        <Card className="gap-1">
          <CodeText code={code.value} />
          <Text variant="caption" tone="muted" className="text-center">
            {t('link.codeSaved')}
          </Text>
        </Card>
      )}
    </MessageScreen>
  );
}
