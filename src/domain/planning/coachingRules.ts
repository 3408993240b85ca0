import type { CoachingRule, Source } from '@/domain/coaching/types';

const WEST_2014: Source = {
  authors: 'West DJ, Finn CV, Cunningham DJ, et al.',
  year: 2014,
  title: 'Neuromuscular Function, Hormonal, and Mood Responses to a Professional Rugby Union Match',
  doi: '10.1519/JSC.0b013e318291b726',
  isSecondary: false,
};

const MCLEAN_2010: Source = {
  authors: 'McLean BD, Coutts AJ, Kelly V, McGuigan MR, Cormack SJ',
  year: 2010,
  title:
    'Neuromuscular, endocrine, and perceptual fatigue responses during different length between-match microcycles in professional rugby league players',
  doi: null,
  isSecondary: false,
};

const SPIERING_2021: Source = {
  authors: 'Spiering BA, Mujika I, Sharp MA, Foulis SA',
  year: 2021,
  title:
    'Maintaining Physical Performance: The Minimal Dose of Exercise Needed to Preserve Endurance and Strength Over Time',
  doi: '10.1519/JSC.0000000000003964',
  isSecondary: false,
};

const RONNESTAD_2011: Source = {
  authors: 'Rønnestad BR, Nymark BS, Raastad T',
  year: 2011,
  title:
    'Effects of In-Season Strength Maintenance Training Frequency in Professional Soccer Players',
  doi: '10.1519/JSC.0b013e31822dcd96',
  isSecondary: false,
};

const HARRISON_2019: Source = {
  authors: 'Harrison PW, James LP, McGuigan MR, Jenkins DG, Kelly VG',
  year: 2019,
  title:
    'Resistance Priming to Enhance Neuromuscular Performance in Sport: Evidence, Potential Mechanisms and Directions for Future Research',
  doi: '10.1007/s40279-019-01136-3',
  isSecondary: false,
};

const BOSQUET_2007: Source = {
  authors: 'Bosquet L, Montpetit J, Arvisais D, Mujika I',
  year: 2007,
  title: 'Effects of Tapering on Performance: A Meta-Analysis',
  doi: '10.1249/mss.0b013e31806010e0',
  isSecondary: false,
};

const FERNANDES_2019: Source = {
  authors: 'Fernandes JFT, Lamb KL, Twist C',
  year: 2019,
  title:
    'Exercise-Induced Muscle Damage and Recovery in Young and Middle-Aged Males with Different Resistance Training Experience',
  doi: '10.3390/sports7060132',
  isSecondary: false,
};

const CATERISANO_2019: Source = {
  authors: 'Caterisano A, Decker D, Snyder B, et al.',
  year: 2019,
  title:
    'CSCCa and NSCA Joint Consensus Guidelines for Transition Periods: Safe Return to Training Following Inactivity',
  doi: '10.1519/SSC.0000000000000477',
  isSecondary: false,
};

export const planningRules: CoachingRule[] = [
  { id: 'planning.matchWindow', sources: [WEST_2014, MCLEAN_2010] },
  { id: 'planning.strengthDay', sources: [WEST_2014, RONNESTAD_2011] },
  { id: 'planning.powerDay', sources: [HARRISON_2019] },
  { id: 'planning.recovery', sources: [] },
  { id: 'planning.clubNights', sources: [] },
  { id: 'planning.spacing', sources: [] },
  { id: 'planning.restDays', sources: [] },
  { id: 'planning.conflicts', sources: [] },
  { id: 'planning.twoGameWeek', sources: [SPIERING_2021] },
  { id: 'planning.bigGame', sources: [BOSQUET_2007] },
  { id: 'planning.weekWithoutGame', sources: [] },
  { id: 'planning.break', sources: [] },
  { id: 'planning.ramp', sources: [CATERISANO_2019] },
  { id: 'planning.seasonPhases', sources: [] },
  { id: 'planning.veteranRecovery', sources: [FERNANDES_2019] },
  { id: 'planning.prehab', sources: [] },
  { id: 'planning.replanning', sources: [] },
];
