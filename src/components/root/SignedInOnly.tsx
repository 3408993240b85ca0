import type { ReactNode } from 'react';

import { useAuthStore } from '@/store/authStore';

/** Unmounts `children` in the render that signs out, before their hooks can find no player. */
export function SignedInOnly({ children }: { children: ReactNode }): ReactNode {
  const isSignedIn = useAuthStore((state) => state.player !== null);
  return isSignedIn ? children : null;
}
