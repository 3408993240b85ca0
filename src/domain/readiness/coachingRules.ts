import * as sources from '@/domain/coaching/sources';
import type { CoachingRule } from '@/domain/coaching/types';

export const readinessRules: CoachingRule[] = [
  { id: 'readiness.ratings', sources: [sources.SAW_2016] },
  { id: 'readiness.baseline', sources: [] },
  {
    id: 'readiness.jump',
    sources: [sources.CLAUDINO_2017, sources.WEST_2014, sources.LINTHORNE_2001],
  },
  { id: 'readiness.amber', sources: [] },
  { id: 'readiness.red', sources: [] },
];
