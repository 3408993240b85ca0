import type { Country } from '@/types/records';

/** A region code cannot tell the UK's nations apart. All four share the emergency number. */
const REGION_COUNTRIES: Record<string, Country> = {
  GB: 'england',
  IE: 'ireland',
  NZ: 'newZealand',
  AU: 'australia',
  ZA: 'southAfrica',
  US: 'usa',
  CA: 'canada',
};

/** `regionCode` is an ISO 3166-1 alpha-2 code. */
export function getCountryForRegion(regionCode: string | null | undefined): Country {
  return REGION_COUNTRIES[regionCode ?? ''] ?? 'other';
}
