import type { Fixture } from '@/types/records';

import { createFixture } from './records';

/** One past game, and upcoming ones in every state that a row can show. */
export function createMixedFixtures(): Fixture[] {
  return [
    createFixture({ date: '2026-10-10', opponent: 'Sudbury', home: true }),
    createFixture({ date: '2026-10-17', opponent: 'Holt', importance: 'big' }),
    createFixture({ date: '2026-10-24', opponent: 'Ipswich', home: true }),
    createFixture({ date: '2026-11-07', opponent: 'Shelford', home: true, kickoffTime: '14:15' }),
    createFixture({ date: '2026-11-14', opponent: 'Braintree', status: 'postponed' }),
    createFixture({ date: '2026-11-21', opponent: 'Harlow', home: true, kickoffTime: null }),
    createFixture({ date: '2026-12-05', opponent: 'Ely', status: 'cancelled' }),
  ];
}
