import { createAccount } from '@test/factories/records';

import { getPlanAccess } from './planAccess';

const NOW = new Date('2026-10-12T08:00:00Z');

test.each([
  ['open', 'an adult on a trial', {}],
  ['unpaid', 'an adult with no entitlement', { entitlement: null }],
  [
    'unpaid',
    'an entitlement past its expiry',
    { entitlement: { product: 'monthly', status: 'active', expiresAt: '2026-10-12T07:59:59Z' } },
  ],
  [
    'awaitingApproval',
    'a 14-year-old whose parent has not answered',
    { dateOfBirth: '2012-05-01', approval: 'pending' },
  ],
  [
    'awaitingApproval',
    'a 14-year-old whose parent declined',
    { dateOfBirth: '2012-05-01', approval: 'declined' },
  ],
  ['open', 'an approved 14-year-old', { dateOfBirth: '2012-05-01', approval: 'approved' }],
  [
    'open',
    'an unapproved player on their 16th birthday',
    { dateOfBirth: '2010-10-12', approval: 'pending' },
  ],
])('is %s for %s', (expectedAccess, _description, overrides) => {
  expect(getPlanAccess(createAccount(overrides), NOW)).toBe(expectedAccess);
});
