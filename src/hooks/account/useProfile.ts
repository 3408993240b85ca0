import { PROFILE_ID } from '@/domain/account/profile';
import type { Profile } from '@/types/records';

import { useRecord } from '@/hooks/store/useRecords';

/** Returns undefined until the player has chosen a position. */
export function useProfile(): Profile | undefined {
  return useRecord('profile', PROFILE_ID);
}
