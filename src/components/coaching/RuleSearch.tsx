import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { TextField } from '@/components/ui/TextField';
import { searchRules } from '@/utils/ruleText';

import { RuleRow } from './RuleRow';

/** Every coaching rule by area, under a field that filters them. */
export function RuleSearch(): ReactElement {
  const { t } = useTranslation('coaching');
  const [query, setQuery] = useState('');
  const sections = searchRules(query);
  return (
    <>
      <TextField
        label={t('list.search')}
        isLabelHidden
        placeholder={t('list.search')}
        icon="search"
        value={query}
        onChangeText={setQuery}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
      />
      {sections.map(({ area, rules }) => (
        <Fragment key={area}>
          <SectionLabel>{t(`areas.${area}`)}</SectionLabel>
          <ListGroup>
            {rules.map(({ id }) => (
              <RuleRow key={id} ruleId={id} />
            ))}
          </ListGroup>
        </Fragment>
      ))}
      {sections.length === 0 && (
        <EmptyState
          icon="search"
          title={t('list.noResults.title')}
          message={t('list.noResults.message')}
          action={{
            label: t('list.noResults.action'),
            variant: 'secondary',
            onPress: () => setQuery(''),
          }}
        />
      )}
    </>
  );
}
