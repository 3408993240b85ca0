import { getLocales } from 'expo-localization';

import { getCountryForRegion } from '@/domain/safety/regions';
import { useAuthStore } from '@/store/authStore';
import { useGuidanceCountryStore } from '@/store/guidanceCountryStore';
import type { Country } from '@/types/records';

/** Returns the country whose numbers are shown: the one chosen, the account's, or the phone's region. */
export function useGuidanceCountry(): Country {
  const chosenCountry = useGuidanceCountryStore((state) => state.chosenCountry);
  const accountCountry = useAuthStore((state) => state.account?.country);
  return chosenCountry ?? accountCountry ?? getCountryForRegion(getLocales()[0]?.regionCode);
}
