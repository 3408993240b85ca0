import { BODY_AREAS, getRedFlags } from './redFlags';

it.each(BODY_AREAS)('lists both tiers of red flags for the %s', (area) => {
  expect([getRedFlags(area, 'emergency'), getRedFlags(area, 'sameDay')]).not.toContainEqual([]);
});

it.each([
  ['neck', 'neckImpact'],
  ['lowerBack', 'bladderOrBowel'],
  ['lowerBack', 'saddleNumbness'],
  ['chest', 'chestPressure'],
  ['calf', 'heatCollapse'],
  ['calf', 'clotWithBreathlessness'],
] as const)('treats %s sign %s as an emergency', (area, redFlag) => {
  expect(getRedFlags(area, 'emergency')).toContain(redFlag);
});

it.each([
  ['calf', 'achillesRupture'],
  ['calf', 'swollenWarmLeg'],
  ['knee', 'lockingOrGivingWay'],
  ['ankle', 'cannotBearWeight'],
] as const)('sends %s sign %s for help the same day', (area, redFlag) => {
  expect(getRedFlags(area, 'sameDay')).toContain(redFlag);
});
