import { PROFILE_ID } from '@/domain/account/profile';
import type { Profile } from '@/types/records';

import { useRecord, useRecordActions } from './useRecords';

interface ProfileEditor {
  /** Undefined until the player has chosen a position. */
  profile: Profile | undefined;
  saveProfile(profile: Profile): void;
}

export function useProfileEditor(): ProfileEditor {
  const { saveRecord } = useRecordActions();
  return {
    profile: useRecord('profile', PROFILE_ID),
    saveProfile: (profile) => saveRecord('profile', profile),
  };
}
