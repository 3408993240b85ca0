import type { CoachingRule, Source } from '@/domain/coaching/types';

const ZOURDOS_2016: Source = {
  authors: 'Zourdos MC, Klemp A, Dolan C, et al.',
  year: 2016,
  title:
    'Novel Resistance Training-specific Rating of Perceived Exertion Scale Measuring Repetitions in Reserve',
  doi: null,
  isSecondary: false,
};

const HELMS_2016: Source = {
  authors: 'Helms ER, Cronin J, Storey A, Zourdos MC',
  year: 2016,
  title:
    'Application of the Repetitions in Reserve-Based Rating of Perceived Exertion Scale for Resistance Training',
  doi: '10.1519/SSC.0000000000000218',
  isSecondary: false,
};

const ACSM_2009: Source = {
  authors: 'American College of Sports Medicine',
  year: 2009,
  title: 'Progression Models in Resistance Training for Healthy Adults',
  doi: null,
  isSecondary: false,
};

const EPLEY_1985: Source = {
  authors: 'Epley B',
  year: 1985,
  title: 'Poundage chart',
  doi: null,
  isSecondary: true,
};

const REYNOLDS_2006: Source = {
  authors: 'Reynolds JM, Gordon TJ, Robergs RA',
  year: 2006,
  title:
    'Prediction of one repetition maximum strength from multiple repetition maximum testing and anthropometry',
  doi: null,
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

export const progressionRules: CoachingRule[] = [
  { id: 'progression.effort', sources: [ZOURDOS_2016, HELMS_2016] },
  { id: 'progression.loadSteps', sources: [ACSM_2009] },
  { id: 'progression.firstLoad', sources: [] },
  { id: 'progression.effortCap', sources: [] },
  { id: 'progression.layoff', sources: [CATERISANO_2019] },
  { id: 'progression.lightSessions', sources: [] },
  { id: 'progression.repsAndSeconds', sources: [] },
  { id: 'progression.backpack', sources: [] },
  { id: 'progression.oneRm', sources: [EPLEY_1985, REYNOLDS_2006] },
];
