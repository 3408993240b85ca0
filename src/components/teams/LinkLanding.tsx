import { Redirect, useRouter } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { parseJoinCode } from '@/domain/clubs/joinCodes';
import { useAppStage } from '@/hooks/useAppStage';
import { setPendingCode } from '@/store/pendingCodeStore';

import { CodeText } from './CodeText';

/** Where an invite or club link opens. Before sign-up is complete, it keeps the code for later. */
export function LinkLanding({ codeText }: { codeText: string }): ReactElement {
  const { t } = useTranslation(['teams', 'common']);
  const router = useRouter();
  const isReady = useAppStage() === 'ready';
  const code = parseJoinCode(codeText);
  const codeToKeep = isReady ? undefined : code?.value;

  useEffect(() => {
    if (codeToKeep !== undefined) setPendingCode(codeToKeep);
  }, [codeToKeep]);

  if (isReady && code) {
    return <Redirect withAnchor href={{ pathname: '/teams/find', params: { code: code.value } }} />;
  }

  return (
    <Screen
      footer={<Button label={t('common:actions.continue')} onPress={() => router.replace('/')} />}
    >
      <View className="grow justify-center">
        {code ? (
          <EmptyState
            icon={code.kind === 'club' ? 'gift' : 'people'}
            title={t(`link.${code.kind}.title`)}
            message={t(`link.${code.kind}.message`)}
          >
            <View className="gap-1 rounded-md bg-surface-raised p-3">
              <CodeText code={code.value} />
              <Text variant="caption" tone="muted" className="text-center">
                {t('link.codeSaved')}
              </Text>
            </View>
          </EmptyState>
        ) : (
          <EmptyState
            icon="unlink"
            tone="warning"
            title={t('link.invalidTitle')}
            message={t('link.invalidMessage')}
          />
        )}
      </View>
    </Screen>
  );
}
