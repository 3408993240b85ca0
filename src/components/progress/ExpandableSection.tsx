import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { TextButton } from '@/components/ui/TextButton';

const COLLAPSED_ROW_COUNT = 4;

interface ExpandableSectionProps {
  title: string;
  rows: ReactElement[];
}

/** A titled list that starts with its first few rows. It renders nothing without rows. */
export function ExpandableSection({ title, rows }: ExpandableSectionProps): ReactElement | null {
  const { t } = useTranslation('progress');
  const [isExpanded, setIsExpanded] = useState(false);
  if (rows.length === 0) return null;

  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <ListGroup>
        {isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT)}
        {rows.length > COLLAPSED_ROW_COUNT && (
          <TextButton
            label={isExpanded ? t('showFewer') : t('showAll', { total: rows.length })}
            size="small"
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </ListGroup>
    </>
  );
}
