import * as sources from '@/domain/coaching/sources';
import type { CoachingRule } from '@/domain/coaching/types';

export const planningRules: CoachingRule[] = [
  { id: 'planning.matchWindow', sources: [sources.WEST_2014, sources.MCLEAN_2010] },
  { id: 'planning.strengthDay', sources: [sources.WEST_2014, sources.RONNESTAD_2011] },
  { id: 'planning.powerDay', sources: [sources.HARRISON_2019] },
  { id: 'planning.recovery', sources: [] },
  { id: 'planning.clubNights', sources: [] },
  { id: 'planning.spacing', sources: [] },
  { id: 'planning.restDays', sources: [] },
  { id: 'planning.conflicts', sources: [] },
  { id: 'planning.twoGameWeek', sources: [sources.SPIERING_2021] },
  { id: 'planning.bigGame', sources: [sources.BOSQUET_2007] },
  { id: 'planning.weekWithoutGame', sources: [] },
  { id: 'planning.break', sources: [] },
  { id: 'planning.ramp', sources: [sources.CATERISANO_2019] },
  { id: 'planning.seasonPhases', sources: [] },
  { id: 'planning.veteranRecovery', sources: [sources.FERNANDES_2019] },
  { id: 'planning.prehab', sources: [] },
  { id: 'planning.replanning', sources: [] },
];
