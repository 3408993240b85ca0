import type { DayPlan } from '@/domain/planning/types';
import type { SafetyStatus } from '@/domain/safety/types';
import type { BodyArea } from '@/types/records';

import { MIN_RATING, RATING_NAMES } from './baseline';
import type { RatingName, Ratings } from './types';

export type JumpRestriction = 'locked' | 'pain';
type SupportOffer = 'pain' | 'illness' | 'support';
export type AdviceTopic =
  'match' | 'session' | 'sessionStarted' | 'recovery' | 'clubNight' | 'rest';

/** The areas that take the load of a landing. */
const LANDING_AREAS: BodyArea[] = [
  'lowerBack',
  'hip',
  'groin',
  'quadriceps',
  'hamstring',
  'knee',
  'calf',
  'ankle',
];

const SUPPORT_OFFERS: Record<RatingName, SupportOffer> = {
  sleep: 'illness',
  soreness: 'pain',
  energy: 'illness',
  mood: 'support',
};

/** Returns why the player must not jump, or null if they can. A red flag in any area counts. */
export function findJumpRestriction({
  lock,
  painRestrictions,
}: SafetyStatus): JumpRestriction | null {
  if (lock) return 'locked';
  const hasPain = painRestrictions.some(
    ({ area, hasRedFlag }) => hasRedFlag || LANDING_AREAS.includes(area),
  );
  return hasPain ? 'pain' : null;
}

/** Returns the screens to offer for the ratings of 1, whatever the player's normal. */
export function listSupportOffers(ratings: Ratings): SupportOffer[] {
  const worstRatingNames = RATING_NAMES.filter((name) => ratings[name] === MIN_RATING);
  return [...new Set(worstRatingNames.map((name) => SUPPORT_OFFERS[name]))];
}

function findSessionTopic(day: DayPlan): AdviceTopic | null {
  if (day.sessions.some(({ sessionId }) => sessionId !== null)) return 'sessionStarted';
  const session = day.sessions.find(({ status }) => status === 'planned');
  if (!session) return null;
  return session.template === 'recovery' ? 'recovery' : 'session';
}

/** Returns what the day holds, in the order it happens. The list is never empty. */
export function listAdviceTopics(day: DayPlan): AdviceTopic[] {
  if (day.matches.length > 0) return ['match'];
  const topics: AdviceTopic[] = [];
  const sessionTopic = findSessionTopic(day);
  if (sessionTopic) topics.push(sessionTopic);
  if (day.clubNight) topics.push('clubNight');
  return topics.length > 0 ? topics : ['rest'];
}
