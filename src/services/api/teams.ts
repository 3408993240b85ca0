import type { components } from '@/types/api.generated';
import type { Fixture, Team } from '@/types/records';

import { apiClient } from './client';

type Schemas = components['schemas'];

export type NewTeam = Schemas['NewTeam'];
export type TeamUpdate = Schemas['TeamUpdate'];
export type OrganiserCode = Schemas['OrganiserCode'];

export async function createTeam(team: NewTeam): Promise<Team> {
  return (await apiClient.post<Team>('/teams', team)).data;
}

export async function updateTeam(teamId: string, details: TeamUpdate): Promise<Team> {
  return (await apiClient.put<Team>(`/teams/${teamId}`, details)).data;
}

export async function joinTeamByCode(code: string): Promise<Team> {
  return (await apiClient.post<Team>('/teams/join', { code })).data;
}

export async function joinTeam(teamId: string, partnerCode: string | null): Promise<Team> {
  return (await apiClient.put<Team>(`/teams/${teamId}/membership`, { partnerCode })).data;
}

export async function leaveTeam(teamId: string): Promise<void> {
  await apiClient.delete(`/teams/${teamId}/membership`);
}

export async function claimTeam(teamId: string): Promise<Team> {
  return (await apiClient.post<Team>(`/teams/${teamId}/claim`)).data;
}

export async function replaceInviteCode(teamId: string): Promise<Team> {
  return (await apiClient.post<Team>(`/teams/${teamId}/invite-code`)).data;
}

export async function issueOrganiserCode(teamId: string): Promise<OrganiserCode> {
  return (await apiClient.post<OrganiserCode>(`/teams/${teamId}/organiser-code`)).data;
}

/** Creates or replaces the fixture, so a retry adds no copy. */
export async function putTeamFixture(teamId: string, { id, ...values }: Fixture): Promise<void> {
  await apiClient.put(`/teams/${teamId}/fixtures/${id}`, values);
}

export async function deleteTeamFixture(teamId: string, fixtureId: string): Promise<void> {
  await apiClient.delete(`/teams/${teamId}/fixtures/${fixtureId}`);
}
