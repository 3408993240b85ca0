import { getMonth } from '@/domain/calendar';
import type { Collections } from '@/types/records';

export type CollectionName = keyof Collections;

export const SAFETY_COLLECTION_NAMES: CollectionName[] = [
  'headInjuryEvents',
  'painReports',
  'illnessReports',
];

/** In sync order. Safety comes first, so that a lock travels even over a connection that soon drops. */
export const COLLECTION_NAMES: CollectionName[] = [
  ...SAFETY_COLLECTION_NAMES,
  'profile',
  'seasons',
  'extraFixtures',
  'availability',
  'decisions',
  'exerciseSwaps',
  'oneRms',
  'checkIns',
  'sessions',
  'sets',
  'weekSummaries',
];

/** The partition of a collection that is not split by month. It sorts after every `YYYY-MM`, so it is always recent. */
export const SINGLE_PARTITION = 'all';

const MONTHLY_COLLECTIONS: CollectionName[] = [
  'sessions',
  'sets',
  'checkIns',
  'decisions',
  'weekSummaries',
];

/** Returns the partition that holds `data`. The date that it derives from never changes for a given id. */
export function getPartition(name: CollectionName, data: Collections[CollectionName]): string {
  if (!MONTHLY_COLLECTIONS.includes(name)) return SINGLE_PARTITION;
  if ('weekStart' in data) return getMonth(data.weekStart);
  if ('date' in data) return getMonth(data.date);
  throw new Error(`A record of monthly collection "${name}" has no date or weekStart.`);
}
