import type { Source } from './types';

// The research behind the training rules. The medical sources are in `safety/sources.ts`.

export const SPIERING_2021: Source = {
  authors: 'Spiering BA, Mujika I, Sharp MA, Foulis SA',
  year: 2021,
  title:
    'Maintaining Physical Performance: The Minimal Dose of Exercise Needed to Preserve Endurance and Strength Over Time',
  doi: '10.1519/JSC.0000000000003964',
  isSecondary: false,
};

export const RONNESTAD_2011: Source = {
  authors: 'Rønnestad BR, Nymark BS, Raastad T',
  year: 2011,
  title:
    'Effects of In-Season Strength Maintenance Training Frequency in Professional Soccer Players',
  doi: '10.1519/JSC.0b013e31822dcd96',
  isSecondary: false,
};

export const HARRISON_2019: Source = {
  authors: 'Harrison PW, James LP, McGuigan MR, Jenkins DG, Kelly VG',
  year: 2019,
  title:
    'Resistance Priming to Enhance Neuromuscular Performance in Sport: Evidence, Potential Mechanisms and Directions for Future Research',
  doi: '10.1007/s40279-019-01136-3',
  isSecondary: false,
};

export const BROOKS_KEMP: Source = {
  authors: 'Brooks JHM, Kemp SPT',
  year: null,
  title:
    'Injury-prevention priorities according to playing position in professional rugby union players',
  doi: null,
  isSecondary: false,
};

export const VAN_DYK_2019: Source = {
  authors: 'van Dyk N, Behan FP, Whiteley R',
  year: 2019,
  title:
    'Including the Nordic hamstring exercise in injury prevention programmes halves the rate of hamstring injuries: a systematic review and meta-analysis of 8459 athletes',
  doi: '10.1136/bjsports-2018-100045',
  isSecondary: false,
};

export const IMPELLIZZERI_2021: Source = {
  authors: 'Impellizzeri FM, McCall A, van Smeden M',
  year: 2021,
  title:
    'Why methods matter in a meta-analysis: a reappraisal showed inconclusive injury preventive effect of Nordic hamstring exercise',
  doi: null,
  isSecondary: false,
};

export const PRESLAND_2018: Source = {
  authors: 'Presland JD, Timmins RG, Bourne MN, Williams MD, Opar DA',
  year: 2018,
  title:
    'The effect of Nordic hamstring exercise training volume on biceps femoris long head architectural adaptation',
  doi: null,
  isSecondary: false,
};

export const LOVELL_2018: Source = {
  authors: 'Lovell R, Whalan M, Marshall PWM, et al.',
  year: 2018,
  title:
    'Scheduling of eccentric lower limb injury prevention exercises during the soccer micro-cycle: Which day of the week?',
  doi: '10.1111/sms.13226',
  isSecondary: false,
};

export const ATTWOOD_2021: Source = {
  authors: 'Attwood MJ, Hudd LW, Roberts SP, Irwin G, Stokes KA',
  year: 2021,
  title:
    'Eight Weeks of Self-Resisted Neck Strength Training Improves Neck Strength in Age-Grade Rugby Union Players: A Pilot Randomized Controlled Trial',
  doi: null,
  isSecondary: false,
};

export const FARLEY_2022: Source = {
  authors: 'Farley T, Barry E, Sylvester R, De Medici A, Wilson MG',
  year: 2022,
  title:
    'Poor isometric neck extension strength as a risk factor for concussion in male professional Rugby Union players',
  doi: null,
  isSecondary: false,
};

export const ANDERSSON_2017: Source = {
  authors: 'Andersson SH, Bahr R, Clarsen B, Myklebust G',
  year: 2017,
  title:
    'Preventing overuse shoulder injuries among throwing athletes: a cluster-randomised controlled trial in 660 elite handball players',
  doi: '10.1136/bjsports-2016-096226',
  isSecondary: false,
};

export const HAROY_2019: Source = {
  authors: 'Harøy J, Clarsen B, Wiger EG, et al.',
  year: 2019,
  title:
    'The Adductor Strengthening Programme prevents groin problems among male football players: a cluster-randomised controlled trial',
  doi: '10.1136/bjsports-2017-098937',
  isSecondary: false,
};

export const GREEN_2017: Source = {
  authors: 'Green B, Pizzari T',
  year: 2017,
  title: 'Calf muscle strain injuries in sport: a systematic review of risk factors for injury',
  doi: '10.1136/bjsports-2016-097177',
  isSecondary: false,
};

export const MALONE_2017: Source = {
  authors: 'Malone S, Roe M, Doran DA, Gabbett TJ, Collins K',
  year: 2017,
  title:
    'High chronic training loads and exposure to bouts of maximal velocity running reduce injury risk in elite Gaelic football',
  doi: null,
  isSecondary: false,
};

export const QUARRIE_2013: Source = {
  authors: 'Quarrie KL, et al.',
  year: 2013,
  title:
    'Positional demands of international rugby union: evaluation of player actions and movements',
  doi: '10.1016/j.jsams.2012.08.005',
  isSecondary: false,
};

export const CAHILL_2013: Source = {
  authors: 'Cahill N, Lamb K, Worsfold P, Headey R, Murray S',
  year: 2013,
  title: 'The movement characteristics of English Premiership rugby union players',
  doi: null,
  isSecondary: false,
};

export const AUSTIN_2011: Source = {
  authors: 'Austin D, Gabbett T, Jenkins D',
  year: 2011,
  title: 'Repeated high-intensity exercise in professional rugby union',
  doi: '10.1080/02640414.2011.582508',
  isSecondary: false,
};

export const TEE_COOPOO: Source = {
  authors: 'Tee JC, Coopoo Y',
  year: null,
  title: 'Movement and impact characteristics of South African professional rugby union players',
  doi: null,
  isSecondary: false,
};

export const AAP_2020: Source = {
  authors: 'American Academy of Pediatrics',
  year: 2020,
  title: 'Resistance Training for Children and Adolescents',
  doi: null,
  isSecondary: false,
};

export const HISLOP_2017: Source = {
  authors: 'Hislop MD, Stokes KA, Williams S, et al.',
  year: 2017,
  title:
    'Reducing musculoskeletal injury and concussion risk in schoolboy rugby players with a pre-activity movement control exercise programme: a cluster randomised controlled trial',
  doi: '10.1136/bjsports-2016-097434',
  isSecondary: false,
};

export const ATTWOOD_2018: Source = {
  authors: 'Attwood MJ, Roberts SP, Trewartha G, England ME, Stokes KA',
  year: 2018,
  title:
    'Efficacy of a movement control injury prevention programme in adult men’s community rugby union: a cluster randomised controlled trial',
  doi: '10.1136/bjsports-2017-098005',
  isSecondary: false,
};

export const RUGBY_READY: Source = {
  authors: 'World Rugby',
  year: null,
  title: 'Rugby Ready: Warm Up',
  doi: null,
  isSecondary: false,
};

export const SILVA_2018: Source = {
  authors: 'Silva LM, Neiva HP, Marques MC, Izquierdo M, Marinho DA',
  year: 2018,
  title:
    'Effects of Warm-Up, Post-Warm-Up, and Re-Warm-Up Strategies on Explosive Efforts in Team Sports: A Systematic Review',
  doi: '10.1007/s40279-018-0958-5',
  isSecondary: false,
};

export const WEST_2014: Source = {
  authors: 'West DJ, Finn CV, Cunningham DJ, et al.',
  year: 2014,
  title: 'Neuromuscular Function, Hormonal, and Mood Responses to a Professional Rugby Union Match',
  doi: '10.1519/JSC.0b013e318291b726',
  isSecondary: false,
};

export const MCLEAN_2010: Source = {
  authors: 'McLean BD, Coutts AJ, Kelly V, McGuigan MR, Cormack SJ',
  year: 2010,
  title:
    'Neuromuscular, endocrine, and perceptual fatigue responses during different length between-match microcycles in professional rugby league players',
  doi: null,
  isSecondary: false,
};

export const BOSQUET_2007: Source = {
  authors: 'Bosquet L, Montpetit J, Arvisais D, Mujika I',
  year: 2007,
  title: 'Effects of Tapering on Performance: A Meta-Analysis',
  doi: '10.1249/mss.0b013e31806010e0',
  isSecondary: false,
};

export const FERNANDES_2019: Source = {
  authors: 'Fernandes JFT, Lamb KL, Twist C',
  year: 2019,
  title:
    'Exercise-Induced Muscle Damage and Recovery in Young and Middle-Aged Males with Different Resistance Training Experience',
  doi: '10.3390/sports7060132',
  isSecondary: false,
};

export const CATERISANO_2019: Source = {
  authors: 'Caterisano A, Decker D, Snyder B, et al.',
  year: 2019,
  title:
    'CSCCa and NSCA Joint Consensus Guidelines for Transition Periods: Safe Return to Training Following Inactivity',
  doi: '10.1519/SSC.0000000000000477',
  isSecondary: false,
};

export const ZOURDOS: Source = {
  authors: 'Zourdos MC, Klemp A, Dolan C, et al.',
  year: null,
  title:
    'Novel Resistance Training-specific Rating of Perceived Exertion Scale Measuring Repetitions in Reserve',
  doi: null,
  isSecondary: false,
};

export const HELMS_2016: Source = {
  authors: 'Helms ER, Cronin J, Storey A, Zourdos MC',
  year: 2016,
  title:
    'Application of the Repetitions in Reserve-Based Rating of Perceived Exertion Scale for Resistance Training',
  doi: '10.1519/SSC.0000000000000218',
  isSecondary: false,
};

export const ACSM_2009: Source = {
  authors: 'American College of Sports Medicine',
  year: 2009,
  title: 'Progression Models in Resistance Training for Healthy Adults',
  doi: null,
  isSecondary: false,
};

export const EPLEY_1985: Source = {
  authors: 'Epley B',
  year: 1985,
  title: 'Poundage chart',
  doi: null,
  isSecondary: true,
};

export const REYNOLDS_2006: Source = {
  authors: 'Reynolds JM, Gordon TJ, Robergs RA',
  year: 2006,
  title:
    'Prediction of one repetition maximum strength from multiple repetition maximum testing and anthropometry',
  doi: null,
  isSecondary: false,
};

export const SAW_2016: Source = {
  authors: 'Saw AE, Main LC, Gastin PB',
  year: 2016,
  title:
    'Monitoring the athlete training response: subjective self-reported measures trump commonly used objective measures: a systematic review',
  doi: '10.1136/bjsports-2015-094758',
  isSecondary: false,
};

export const CLAUDINO_2017: Source = {
  authors: 'Claudino JG, Cronin J, Mezêncio B, et al.',
  year: 2017,
  title: 'The countermovement jump to monitor neuromuscular status: A meta-analysis',
  doi: '10.1016/j.jsams.2016.08.011',
  isSecondary: false,
};

export const LINTHORNE_2001: Source = {
  authors: 'Linthorne NP',
  year: 2001,
  title: 'Analysis of standing vertical jumps using a force platform',
  doi: '10.1119/1.1397460',
  isSecondary: false,
};
