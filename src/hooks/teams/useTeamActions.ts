import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import {
  claimTeam,
  createTeam,
  issueOrganiserCode,
  joinTeam,
  joinTeamByCode,
  leaveTeam,
  type NewTeam,
  type OrganiserCode,
  replaceInviteCode,
  type TeamUpdate,
  updateTeam,
} from '@/services/api/teams';
import { getDeviceTimeZone } from '@/services/deviceTimeZone';
import type { Team } from '@/types/records';
import { createId } from '@/utils/createId';

import { useSyncedMutation } from '@/hooks/sync/useSyncedMutation';

type Mutation<Result, Variables = void> = UseMutationResult<Result, Error, Variables>;
type TeamChoice = Omit<NewTeam, 'id' | 'timeZone'>;

/** Every attempt sends the same id, so a retry after a lost response creates no second team. */
export function useCreateTeam(): Mutation<Team, TeamChoice> {
  const [id] = useState(createId);
  return useSyncedMutation((team: TeamChoice) =>
    createTeam({ ...team, id, timeZone: getDeviceTimeZone() }),
  );
}

/** The mutation's variable is the team's id. */
export function useJoinTeam(partnerCode: string | null): Mutation<Team, string> {
  return useSyncedMutation((teamId: string) => joinTeam(teamId, partnerCode));
}

/** The mutation's variable is an invite code or an organiser code. */
export function useJoinTeamByCode(): Mutation<Team, string> {
  return useSyncedMutation(joinTeamByCode);
}

/** `onLeft` runs before the sync that removes the team, and with it the caller's screen. */
export function useLeaveTeam(teamId: string, onLeft: () => void): Mutation<void> {
  return useSyncedMutation(() => leaveTeam(teamId).then(onLeft));
}

export function useClaimTeam(teamId: string): Mutation<Team> {
  return useSyncedMutation(() => claimTeam(teamId));
}

export function useUpdateTeam(teamId: string): Mutation<Team, TeamUpdate> {
  return useSyncedMutation((details: TeamUpdate) => updateTeam(teamId, details));
}

export function useReplaceInviteCode(teamId: string): Mutation<Team> {
  return useSyncedMutation(() => replaceInviteCode(teamId));
}

export function useIssueOrganiserCode(teamId: string): Mutation<OrganiserCode> {
  return useSyncedMutation(() => issueOrganiserCode(teamId));
}
