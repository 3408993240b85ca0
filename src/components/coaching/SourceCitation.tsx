import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import type { Source } from '@/domain/coaching/types';
import { showToast } from '@/store/toastStore';

export function SourceCitation({ source }: { source: Source }): ReactElement {
  const { t } = useTranslation('coaching', { keyPrefix: 'sources' });
  const { authors, year, title, doi, isSecondary } = source;

  function openDoi(): void {
    openURL(`https://doi.org/${doi}`).catch(() => showToast({ message: t('openFailed') }));
  }

  return (
    <View className="gap-1 py-3">
      <Text variant="bodyStrong">{title}</Text>
      <Text variant="caption" tone="muted">
        {year === null ? authors : `${authors} (${year})`}
      </Text>
      {isSecondary && (
        <Text variant="caption" tone="muted">
          {t('secondary')}
        </Text>
      )}
      {doi !== null && (
        <TextButton
          label={`doi:${doi}`}
          aria-label={t('openDoi', { title })}
          icon="open-outline"
          size="small"
          onPress={openDoi}
          className="-mb-3 -mt-1.5 max-w-full self-start"
        />
      )}
    </View>
  );
}
