import { type SignedInPlayer, useAuthStore } from '@/store/authStore';

export function useSignedInPlayer(): SignedInPlayer {
  const player = useAuthStore((state) => state.player);
  if (player === null) throw new Error('useSignedInPlayer was called while signed out.');
  return player;
}
