import type { DocumentPickerAsset } from 'expo-document-picker';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { useThemeColors } from '@/hooks/ui/useThemeColors';
import { isFileTooLarge, MAX_FILE_MEGABYTES, pickFixtureFile } from '@/services/fixtureFiles';

interface FilePickerCardProps {
  /** The name of the file that the server is reading. */
  loadingName: string | null;
  onOpen: () => void;
  onPick: (file: DocumentPickerAsset) => void;
}

export function FilePickerCard({ loadingName, onOpen, onPick }: FilePickerCardProps): ReactElement {
  const { t } = useTranslation('fixtureImport');
  const colors = useThemeColors();
  const [problem, setProblem] = useState<'tooLarge' | 'pickerFailed' | null>(null);
  const limit = { megabytes: MAX_FILE_MEGABYTES };
  const readingText = loadingName === null ? undefined : t('source.reading', { name: loadingName });
  useAnnouncement(readingText);

  async function pickFile(): Promise<void> {
    setProblem(null);
    onOpen();
    try {
      const file = await pickFixtureFile();
      if (file === null) return;
      if (isFileTooLarge(file)) setProblem('tooLarge');
      else onPick(file);
    } catch {
      setProblem('pickerFailed');
    }
  }

  return (
    <>
      <Card
        variant="accent"
        aria-label={t('source.fileTitle')}
        aria-busy={loadingName !== null}
        accessibilityHint={t('source.fileHint', limit)}
        onPress={() => void pickFile()}
        className="flex-row items-center gap-4"
      >
        <IconBadge icon="document-text" tone="accent" size="large" />
        <View className="flex-1 gap-0.5">
          <Text variant="subheading">{t('source.fileTitle')}</Text>
          <Text variant="caption" tone="muted">
            {readingText ?? t('source.fileHint', limit)}
          </Text>
        </View>
        {loadingName !== null && <ActivityIndicator color={colors.accentText} />}
      </Card>
      {problem && <Notice tone="danger" message={t(`source.${problem}`, limit)} />}
    </>
  );
}
