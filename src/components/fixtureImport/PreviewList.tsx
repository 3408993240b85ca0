import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { SectionLabel } from '@/components/ui/SectionLabel';
import { TextButton } from '@/components/ui/TextButton';
import {
  isTicked,
  listPreviewItems,
  type PreviewItem,
  type Ticks,
} from '@/domain/fixtureImport/previewItems';
import type { ImportChange, ImportPreview } from '@/types/fixtureImport';
import { joinClassNames } from '@/utils/joinClassNames';

import { ChangeRow } from './ChangeRow';
import { UnreadableRow } from './UnreadableRow';

interface PreviewListProps {
  preview: ImportPreview;
  ticks: Ticks;
  header: ReactElement;
  onToggle: (change: ImportChange) => void;
}

/** A virtualised list. A section can have thousands of rows, so each row draws its part of the card. */
export function PreviewList({ preview, ticks, header, onToggle }: PreviewListProps): ReactElement {
  const { t } = useTranslation('fixtureImport');
  const [showsAllRowErrors, setShowsAllRowErrors] = useState(false);

  function renderItem(item: PreviewItem): ReactElement {
    if (item.type === 'heading') {
      return (
        <View className="py-3">
          <SectionLabel>
            {t(`preview.sections.${item.section}`, { count: item.count })}
          </SectionLabel>
        </View>
      );
    }
    return (
      <View
        className={joinClassNames(
          'border-x-2 border-border bg-surface px-3.5',
          item.isFirst && 'rounded-t-lg border-t-2',
          item.isLast && 'rounded-b-lg border-b-[6px]',
        )}
      >
        {!item.isFirst && <View className="h-px bg-border" />}
        {item.type === 'change' && (
          <ChangeRow
            change={item.change}
            isTicked={isTicked(item.change, ticks)}
            onToggle={() => onToggle(item.change)}
          />
        )}
        {item.type === 'rowError' && <UnreadableRow rowError={item.rowError} />}
        {item.type === 'moreRowErrors' && (
          <TextButton
            label={t('rowError.showAll', { count: item.count })}
            size="small"
            onPress={() => setShowsAllRowErrors(true)}
            className="self-center"
          />
        )}
      </View>
    );
  }

  return (
    <FlatList
      data={listPreviewItems(preview, showsAllRowErrors)}
      renderItem={({ item }) => renderItem(item)}
      contentContainerClassName="pb-4"
      initialNumToRender={14}
      windowSize={7}
      showsVerticalScrollIndicator={false}
      ListHeaderComponent={header}
    />
  );
}
