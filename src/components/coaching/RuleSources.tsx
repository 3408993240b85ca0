import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { Source } from '@/domain/coaching/types';

import { SourceCitation } from './SourceCitation';

export function RuleSources({ sources }: { sources: Source[] }): ReactElement {
  const { t } = useTranslation('coaching');
  return (
    <>
      <SectionLabel>{t('sources.title', { count: Math.max(1, sources.length) })}</SectionLabel>
      <ListGroup>
        {sources.map((source) => (
          <SourceCitation key={`${source.authors}:${source.title}`} source={source} />
        ))}
        {sources.length === 0 && (
          <ListRow
            icon="clipboard"
            tone="muted"
            title={t('judgement.label')}
            subtitle={t('judgement.message')}
          />
        )}
      </ListGroup>
    </>
  );
}
