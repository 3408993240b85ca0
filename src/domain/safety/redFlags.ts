import type { BodyArea } from '@/types/records';

export type RedFlagTier = 'emergency' | 'sameDay';

const RED_FLAG_TIERS = {
  neckImpact: 'emergency',
  spinalSigns: 'emergency',
  bladderOrBowel: 'emergency',
  saddleNumbness: 'emergency',
  bothLegs: 'emergency',
  chestPressure: 'emergency',
  spreadingChestPain: 'emergency',
  breathlessness: 'emergency',
  abdominalImpact: 'emergency',
  coldLimb: 'emergency',
  clotWithBreathlessness: 'emergency',
  heatCollapse: 'emergency',
  suddenTesticularPain: 'emergency',
  deformity: 'sameDay',
  cannotBearWeight: 'sameDay',
  cannotMove: 'sameDay',
  markedSwelling: 'sameDay',
  lockingOrGivingWay: 'sameDay',
  hotWithFever: 'sameDay',
  tendonPop: 'sameDay',
  achillesRupture: 'sameDay',
  swollenWarmLeg: 'sameDay',
  darkUrine: 'sameDay',
  radiatingPain: 'sameDay',
  recurringChestPain: 'sameDay',
  testicularPain: 'sameDay',
} as const satisfies Record<string, RedFlagTier>;

type RedFlag = keyof typeof RED_FLAG_TIERS;

const CAUDA_EQUINA: RedFlag[] = ['bladderOrBowel', 'saddleNumbness', 'bothLegs'];
const CHEST: RedFlag[] = ['chestPressure', 'spreadingChestPain', 'breathlessness'];
const LIMB: RedFlag[] = ['coldLimb', 'deformity', 'markedSwelling'];
const ARM: RedFlag[] = [...LIMB, 'cannotMove', 'tendonPop', 'hotWithFever'];
const LEG: RedFlag[] = [...LIMB, 'cannotBearWeight'];
const CLOT: RedFlag[] = ['swollenWarmLeg', 'clotWithBreathlessness'];
const THIGH: RedFlag[] = [...LEG, ...CLOT, 'heatCollapse', 'tendonPop', 'darkUrine'];

const AREA_RED_FLAGS: Record<BodyArea, RedFlag[]> = {
  neck: ['neckImpact', 'spinalSigns', 'breathlessness', 'cannotMove', 'hotWithFever'],
  shoulder: [...ARM, 'spinalSigns', 'spreadingChestPain', 'abdominalImpact'],
  arm: [...ARM, 'spinalSigns', 'spreadingChestPain', 'darkUrine'],
  wrist: ARM,
  chest: [...CHEST, 'recurringChestPain', 'deformity', 'tendonPop'],
  upperBack: [...CHEST, 'neckImpact', 'spinalSigns', 'cannotMove'],
  lowerBack: [...CAUDA_EQUINA, 'radiatingPain', 'cannotBearWeight', 'darkUrine', 'hotWithFever'],
  trunk: ['abdominalImpact', 'breathlessness', 'chestPressure', 'darkUrine', 'markedSwelling'],
  hip: [...CAUDA_EQUINA, ...LEG, 'lockingOrGivingWay', 'hotWithFever'],
  groin: [
    'saddleNumbness',
    'bladderOrBowel',
    'suddenTesticularPain',
    'testicularPain',
    'tendonPop',
    ...LEG,
  ],
  quadriceps: THIGH,
  hamstring: THIGH,
  knee: [...LEG, 'lockingOrGivingWay', 'tendonPop', 'hotWithFever'],
  calf: [...LEG, ...CLOT, 'heatCollapse', 'achillesRupture'],
  ankle: [...LEG, 'achillesRupture', 'lockingOrGivingWay', 'hotWithFever'],
};

/** Every body area, from the neck down. */
export const BODY_AREAS = Object.keys(AREA_RED_FLAGS) as BodyArea[];

export function isRedFlag(value: string): value is RedFlag {
  return value in RED_FLAG_TIERS;
}

export function getRedFlags(area: BodyArea, tier: RedFlagTier): RedFlag[] {
  return AREA_RED_FLAGS[area].filter((redFlag) => RED_FLAG_TIERS[redFlag] === tier);
}

/** The signs that the public guidance lists, where no area has been chosen. */
export const GENERAL_RED_FLAGS: Record<RedFlagTier, RedFlag[]> = {
  emergency: [
    'neckImpact',
    'spinalSigns',
    ...CAUDA_EQUINA,
    ...CHEST,
    'abdominalImpact',
    'coldLimb',
    'heatCollapse',
  ],
  sameDay: [
    'deformity',
    'cannotBearWeight',
    'lockingOrGivingWay',
    'hotWithFever',
    'achillesRupture',
    'swollenWarmLeg',
    'darkUrine',
  ],
};

/** Returns the most urgent tier in `redFlags`. An id from a newer app version is an emergency. */
export function getHighestTier(redFlags: string[]): RedFlagTier | null {
  if (redFlags.length === 0) return null;
  const isSameDay = redFlags.every((id) => isRedFlag(id) && RED_FLAG_TIERS[id] === 'sameDay');
  return isSameDay ? 'sameDay' : 'emergency';
}
