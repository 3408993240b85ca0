import type { CoachingRule } from '@/domain/coaching/types';

import { SAFETY_SOURCES as sources } from './sources';

export const safetyRules: CoachingRule[] = [
  { id: 'safety.headInjuryLock', sources: [sources.ukGuideline, sources.regulation10] },
  {
    id: 'safety.headInjurySigns',
    sources: [sources.nhsWalesConcussion, sources.nhsInformConcussion],
  },
  {
    id: 'safety.graduatedReturn',
    sources: [
      sources.englandRugby,
      sources.irishRugby,
      sources.newZealandRugby,
      sources.amsterdamConsensus,
    ],
  },
  { id: 'safety.medicalClearance', sources: [sources.regulation10, sources.ukGuideline] },
  { id: 'safety.repeatConcussion', sources: [sources.publicGuidance] },
  { id: 'safety.emergency', sources: [sources.firstAid, sources.backPain, sources.chestPain] },
  { id: 'safety.redFlags', sources: [sources.kneeRedFlags] },
  { id: 'safety.painScore', sources: [] },
  { id: 'safety.illnessPause', sources: [sources.febrileIllness, sources.norovirus] },
  { id: 'safety.headCold', sources: [] },
];
