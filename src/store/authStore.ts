import { create } from 'zustand';

import type { SyncScheduler } from '@/services/sync/SyncScheduler';
import type { Account } from '@/types/records';

import type { PlayerStore } from './player/openPlayerStore';

export interface SignedInPlayer {
  token: string;
  store: PlayerStore;
  sync: SyncScheduler;
}

interface AuthState {
  /** `unreadable` means that the phone's storage could not be opened at start-up. */
  status: 'loading' | 'unreadable' | 'signedOut' | 'signedIn';
  account: Account | null;
  player: SignedInPlayer | null;
  /** Set when the server, not the player, ended the sign-in. */
  signOutCause: 'expired' | 'accountDeleted' | 'underAge' | null;
}

export const useAuthStore = create<AuthState>(() => ({
  status: 'loading',
  account: null,
  player: null,
  signOutCause: null,
}));
