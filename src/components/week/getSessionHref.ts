import type { Href } from 'expo-router';

import type { PlannedSession } from '@/domain/planning/types';

/** Returns the screen that shows `session`: its summary, the session player or its preview. */
export function getSessionHref({ key, sessionId, status }: PlannedSession): Href {
  if (sessionId === null) return { pathname: '/plan/[key]', params: { key } };
  return status === 'done'
    ? { pathname: '/summary/[id]', params: { id: sessionId } }
    : { pathname: '/session/[id]', params: { id: sessionId } };
}
