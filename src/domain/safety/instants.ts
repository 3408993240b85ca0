import type { Instant } from '@/types/records';

const MILLISECONDS_PER_HOUR = 3_600_000;

export function addHours(instant: Instant, hourCount: number): Instant {
  return new Date(Date.parse(instant) + hourCount * MILLISECONDS_PER_HOUR).toISOString();
}

/** Compares by value, because two equal instants can differ as strings (`00Z` and `00.000Z`). */
export function compareInstants(first: Instant, second: Instant): number {
  return Date.parse(first) - Date.parse(second);
}

export function isAfter(first: Instant, second: Instant): boolean {
  return compareInstants(first, second) > 0;
}
