import { create } from 'zustand';

import type { Country } from '@/types/records';

/** Not persisted: a country chosen on tour must not supply the emergency number back at home. */
export const useGuidanceCountryStore = create<{ chosenCountry: Country | null }>(() => ({
  chosenCountry: null,
}));

export function chooseGuidanceCountry(chosenCountry: Country): void {
  useGuidanceCountryStore.setState({ chosenCountry });
}
