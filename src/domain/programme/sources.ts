import type { Source } from '@/domain/coaching/types';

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
