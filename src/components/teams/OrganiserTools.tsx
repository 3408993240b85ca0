import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { Team } from '@/types/records';

import { CoOrganiserSheet } from './CoOrganiserSheet';
import { ReplaceCodeSheet } from './ReplaceCodeSheet';
import { TeamDetailsSheet } from './TeamDetailsSheet';

export function OrganiserTools({ team }: { team: Team }): ReactElement {
  const { t } = useTranslation(['teams', 'fixtureImport']);
  const router = useRouter();
  const [sheet, setSheet] = useState<'details' | 'coOrganiser' | 'replaceCode' | null>(null);
  const closeSheet = (): void => setSheet(null);

  return (
    <>
      <SectionLabel>{t('team.organiserSection')}</SectionLabel>
      <ListGroup>
        <ListRow
          icon="document-text"
          tone="accent"
          title={t('fixtureImport:entry.title')}
          subtitle={t('fixtureImport:entry.subtitle')}
          onPress={() => router.push({ pathname: '/fixtures/import', params: { teamId: team.id } })}
        />
        <ListRow
          icon="add"
          title={t('team.addGame')}
          subtitle={t('team.addGameHint')}
          onPress={() => router.push({ pathname: '/fixtures/new', params: { teamId: team.id } })}
        />
        <ListRow
          icon="person-add"
          title={t('team.addOrganiser')}
          subtitle={t('team.addOrganiserHint')}
          onPress={() => setSheet('coOrganiser')}
        />
        <ListRow
          icon="key"
          title={t('team.replaceCode')}
          subtitle={t('team.replaceCodeHint')}
          onPress={() => setSheet('replaceCode')}
        />
        <ListRow
          icon="pencil"
          title={t('team.edit')}
          subtitle={t('team.editHint')}
          onPress={() => setSheet('details')}
        />
      </ListGroup>
      {sheet === 'coOrganiser' && <CoOrganiserSheet team={team} onClose={closeSheet} />}
      {sheet === 'replaceCode' && <ReplaceCodeSheet team={team} onClose={closeSheet} />}
      {sheet === 'details' && <TeamDetailsSheet team={team} onClose={closeSheet} />}
    </>
  );
}
