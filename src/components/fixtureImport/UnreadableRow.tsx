import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { ImportRowError } from '@/types/fixtureImport';

export function UnreadableRow({ rowError }: { rowError: ImportRowError }): ReactElement {
  const { t } = useTranslation('fixtureImport');
  const { sheet, rowNumber, text } = rowError;
  const cause = t(`rowError.causes.${rowError.cause}`);

  return (
    <View accessible className="flex-row items-center gap-3 py-2.5">
      <View className="min-w-9 items-center">
        <Icon name="warning" size={20} tone="warning" />
      </View>
      <View className="flex-1">
        <Text variant="captionStrong">
          {sheet === null
            ? t('rowError.row', { rowNumber, cause })
            : t('rowError.sheetRow', { sheet, rowNumber, cause })}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={2}>
          {text}
        </Text>
      </View>
    </View>
  );
}
