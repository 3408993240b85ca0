import { type ReactElement, useState } from 'react';

import { FixtureList } from '@/components/fixtures/FixtureList';
import { FixtureSheet } from '@/components/fixtures/FixtureSheet';
import { FixturesHeader } from '@/components/fixtures/FixturesHeader';
import { NoFixtures } from '@/components/fixtures/NoFixtures';
import { Screen } from '@/components/ui/Screen';
import { type FixturePeriod, selectPeriod } from '@/domain/fixtures/fixtureList';
import { useFixtureEntries } from '@/hooks/fixtures/useFixtureEntries';
import { useToday } from '@/hooks/time/useToday';

export default function FixturesRoute(): ReactElement {
  const today = useToday();
  const entries = useFixtureEntries();
  const [chosenPeriod, setChosenPeriod] = useState<FixturePeriod>('upcoming');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const hasPastGames = selectPeriod(entries, 'past', today).length > 0;
  const period = hasPastGames ? chosenPeriod : 'upcoming';
  const selectedEntry = entries.find(({ fixture }) => fixture.id === selectedId);

  return (
    <Screen isScrollable={false}>
      <FixtureList
        entries={selectPeriod(entries, period, today)}
        header={
          <FixturesHeader
            period={period}
            hasPastGames={hasPastGames}
            onChangePeriod={setChosenPeriod}
          />
        }
        emptyState={<NoFixtures />}
        onSelect={setSelectedId}
      />
      {selectedEntry && <FixtureSheet entry={selectedEntry} onClose={() => setSelectedId(null)} />}
    </Screen>
  );
}
