import { createContext, use } from 'react';

import type { Planner } from '@/domain/planning/createPlanner';

export const PlannerContext = createContext<Planner | null>(null);

/** Returns the planner that every screen shares. Null until there is a profile and a season. */
export function usePlanner(): Planner | null {
  return use(PlannerContext);
}
