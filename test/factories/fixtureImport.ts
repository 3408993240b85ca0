import type { ImportChange, ImportPreview, ImportRowError } from '@/types/fixtureImport';

import { createFixture } from './records';

/** Returns a ticked new game, keyed by its fixture's id. */
export function createChange(overrides: Partial<ImportChange> = {}): ImportChange {
  const fixture = overrides.fixture ?? createFixture();
  return {
    key: fixture.id,
    kind: 'added',
    fixture,
    previous: null,
    isTicked: true,
    doubt: null,
    isVenueGuessed: false,
    ...overrides,
  };
}

export function createRowError(rowNumber: number): ImportRowError {
  return { rowNumber, sheet: null, cause: 'date_unreadable', text: '31 Nov Diss (A)' };
}

export function createPreview(overrides: Partial<ImportPreview> = {}): ImportPreview {
  return {
    listVersion: 0,
    teams: [],
    teamName: null,
    changes: [createChange()],
    rowErrors: [],
    outsideSeasonCount: 0,
    suggestedShiftMinutes: null,
    assumedDateOrder: null,
    ...overrides,
  };
}
