import { useTranslation } from 'react-i18next';

import { toApiError } from '@/services/api/errors';

import { useErrorMessage } from '@/hooks/ui/useErrorMessage';

const TEAM_ERROR_CODES = [
  'fixture_deleted',
  'membership_required',
  'not_found',
  'organiser_required',
  'team_has_organiser',
  'too_many_fixtures',
  'too_many_teams',
] as const;

/** Returns the function that words a failed team or fixture call for the player. */
export function useTeamErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('teams');
  const getGeneralMessage = useErrorMessage();
  return (error) => {
    const { code, fields } = toApiError(error);
    const teamCode = TEAM_ERROR_CODES.find((candidate) => candidate === code);
    if (teamCode) return t(`errors.${teamCode}`);
    return Object.values(fields)[0] ?? getGeneralMessage(error);
  };
}
