import type { RatingName } from '@/domain/readiness/types';
import { i18n } from '@/locales/i18n';

/** Returns the word for `rating`, which runs from 1 to 5. */
export function getRatingWord(name: RatingName, rating: number): string {
  return i18n.t(`checkIn:ratings.words.${name}`, { returnObjects: true })[rating - 1] ?? '';
}
