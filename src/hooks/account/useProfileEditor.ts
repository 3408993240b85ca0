import type { Profile } from '@/types/records';

import { useProfile } from './useProfile';
import { useRecordActions } from '@/hooks/store/useRecords';

interface ProfileEditor {
  /** Undefined until the player has chosen a position. */
  profile: Profile | undefined;
  saveProfile(profile: Profile): void;
}

export function useProfileEditor(): ProfileEditor {
  const { saveRecord } = useRecordActions();
  return {
    profile: useProfile(),
    saveProfile: (profile) => saveRecord('profile', profile),
  };
}
