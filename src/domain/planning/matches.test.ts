import { createFixture } from '@test/factories/records';

import type { FixtureEntry } from '@/domain/fixtures/fixtureList';

import { listMatches } from './matches';

function createEntry(overrides: Partial<FixtureEntry>): FixtureEntry {
  return { fixture: createFixture(), team: null, isMissing: false, isBig: false, ...overrides };
}

test('leaves out a game that the player is missing', () => {
  expect(listMatches([createEntry({ isMissing: true })])).toEqual([]);
});

test.each(['postponed', 'cancelled'] as const)('leaves out a %s game', (status) => {
  expect(listMatches([createEntry({ fixture: createFixture({ status }) })])).toEqual([]);
});

test("takes the player's own importance", () => {
  expect(listMatches([createEntry({ isBig: true })])[0]?.importance).toBe('big');
});
