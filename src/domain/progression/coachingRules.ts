import * as sources from '@/domain/coaching/sources';
import type { CoachingRule } from '@/domain/coaching/types';

export const progressionRules: CoachingRule[] = [
  { id: 'progression.effort', sources: [sources.ZOURDOS, sources.HELMS_2016] },
  { id: 'progression.loadSteps', sources: [sources.ACSM_2009] },
  { id: 'progression.firstLoad', sources: [] },
  { id: 'progression.effortCap', sources: [] },
  { id: 'progression.layoff', sources: [sources.CATERISANO_2019] },
  { id: 'progression.lightSessions', sources: [] },
  { id: 'progression.repsAndSeconds', sources: [] },
  { id: 'progression.backpack', sources: [] },
  { id: 'progression.oneRm', sources: [sources.EPLEY_1985, sources.REYNOLDS_2006] },
];
