import * as sources from '@/domain/coaching/sources';
import type { CoachingRule } from '@/domain/coaching/types';

export const programmeRules: CoachingRule[] = [
  { id: 'programme.strengthMaintenance', sources: [sources.SPIERING_2021, sources.RONNESTAD_2011] },
  { id: 'programme.seasonPhases', sources: [] },
  { id: 'programme.powerPriming', sources: [sources.HARRISON_2019] },
  { id: 'programme.protectedWork', sources: [sources.BROOKS_KEMP] },
  {
    id: 'programme.nordicCurls',
    sources: [sources.VAN_DYK_2019, sources.IMPELLIZZERI_2021, sources.PRESLAND_2018],
  },
  { id: 'programme.nearMatch', sources: [sources.LOVELL_2018] },
  { id: 'programme.neckStrength', sources: [sources.ATTWOOD_2021, sources.FARLEY_2022] },
  { id: 'programme.shoulderCare', sources: [sources.BROOKS_KEMP, sources.ANDERSSON_2017] },
  { id: 'programme.contactStrength', sources: [] },
  { id: 'programme.groinStrength', sources: [sources.HAROY_2019] },
  { id: 'programme.calfStrength', sources: [sources.GREEN_2017] },
  { id: 'programme.weeklySpeed', sources: [sources.MALONE_2017] },
  {
    id: 'programme.positionDemands',
    sources: [sources.QUARRIE_2013, sources.CAHILL_2013, sources.AUSTIN_2011, sources.TEE_COOPOO],
  },
  { id: 'programme.lineoutRoles', sources: [] },
  { id: 'programme.matchFitness', sources: [] },
  { id: 'programme.activeRecovery', sources: [] },
  { id: 'programme.homeTraining', sources: [] },
  { id: 'programme.timeFit', sources: [] },
  { id: 'programme.underEighteen', sources: [sources.AAP_2020] },
  { id: 'programme.youthDoses', sources: [sources.AAP_2020] },
  { id: 'programme.sessionWarmUp', sources: [sources.ATTWOOD_2018, sources.HISLOP_2017] },
  { id: 'programme.matchWarmUp', sources: [sources.RUGBY_READY, sources.SILVA_2018] },
];
