import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { type ClubIndex, createClubIndex } from '@/domain/clubs/clubSearch';
import {
  type ClubDetail,
  type ClubSummary,
  getClub,
  getClubs,
  getPartnerOffer,
  type PartnerOffer,
} from '@/services/api/clubs';

import { usePlayerCountry } from '@/hooks/account/useAccount';

/** Loads the clubs of the player's country, ready for `searchClubs`. */
export function useClubIndex(): UseQueryResult<ClubIndex<ClubSummary>> {
  const country = usePlayerCountry();
  return useQuery({
    queryKey: ['clubs', country],
    queryFn: async () => createClubIndex(await getClubs(country)),
    structuralSharing: false,
  });
}

export function useClubDetail(clubId: string): UseQueryResult<ClubDetail> {
  return useQuery({ queryKey: ['club', clubId], queryFn: () => getClub(clubId) });
}

/** The mutation's variable is the code of a partner club's link. */
export function usePartnerOfferLookup(): UseMutationResult<PartnerOffer, Error, string> {
  return useMutation({ mutationFn: getPartnerOffer });
}
