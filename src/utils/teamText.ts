import type { Match } from '@/domain/planning/types';
import { i18n } from '@/locales/i18n';
import type { Team } from '@/types/records';

/** Returns `Riverside RFC · 1st XV`. */
export function formatTeamName({ clubName, name }: Team): string {
  return i18n.t('fullName', { ns: 'teams', club: clubName, team: name });
}

/** Returns `Holt (A)`. */
export function formatMatchTitle({ home, opponent }: Match): string {
  return i18n.t(home ? 'match.home' : 'match.away', { ns: 'week', opponent });
}
