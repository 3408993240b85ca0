import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface PendingCode {
  code: string | null;
}

/** The code of an invite or club link that was opened before sign-up. It survives a restart. */
export const usePendingCodeStore = create<PendingCode>()(
  persist((): PendingCode => ({ code: null }), {
    name: 'device/pendingCode',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function setPendingCode(code: string | null): void {
  usePendingCodeStore.setState({ code });
}
