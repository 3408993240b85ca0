import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface Preferences {
  theme: 'system' | 'dark' | 'light';
  isSoundOn: boolean;
}

/** This phone's preferences. Change them with `usePreferencesStore.setState`. */
export const usePreferencesStore = create<Preferences>()(
  persist(
    (): Preferences => ({
      theme: 'system',
      isSoundOn: true,
    }),
    { name: 'device/preferences', version: 1, storage: createJSONStorage(() => AsyncStorage) },
  ),
);
