import { useRouter } from 'expo-router';
import { useEffect } from 'react';

import { setPendingCode, usePendingCodeStore } from '@/store/pendingCodeStore';

/** Opens the team finder with the code of a link that was opened before sign-in. */
export function usePendingCodeRedirect(): void {
  const router = useRouter();
  const code = usePendingCodeStore((state) => state.code);
  useEffect(() => {
    if (code === null) return;
    setPendingCode(null);
    router.push({ pathname: '/teams/find', params: { code } });
  }, [code, router]);
}
