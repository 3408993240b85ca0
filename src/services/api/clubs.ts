import type { components } from '@/types/api.generated';
import type { Country } from '@/types/records';

import { apiClient } from './client';

type Schemas = components['schemas'];

export type ClubSummary = Schemas['ClubSummary'];
export type ClubDetail = Schemas['ClubDetail'];
export type PartnerOffer = Schemas['PartnerOffer'];

export async function getClubs(country: Country): Promise<ClubSummary[]> {
  return (await apiClient.get<Schemas['ClubList']>('/clubs', { params: { country } })).data.clubs;
}

export async function getClub(clubId: string): Promise<ClubDetail> {
  return (await apiClient.get<ClubDetail>(`/clubs/${clubId}`)).data;
}

export async function getPartnerOffer(code: string): Promise<PartnerOffer> {
  return (await apiClient.post<PartnerOffer>('/clubs/partner-offer', { code })).data;
}
